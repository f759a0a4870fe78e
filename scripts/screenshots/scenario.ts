import type { PreviewPage } from '../../test/e2e/support/previewPage';

/** Saves the screen as the scenario's state `stateName`, after `delayMs` for animations to end. */
export type Capture = (stateName: string, delayMs?: number) => Promise<void>;

/** A path through the app, in a new browser profile. */
export interface Scenario {
  /** Starts with the number that orders its files. */
  name: string;
  /** A sample of dev/sampleData.ts; without it the app is a fresh install. */
  sampleName?: string;
  /** The states that are also captured on tablets. */
  tabletStateNames?: string[];
  run(preview: PreviewPage, capture: Capture): Promise<void>;
}
