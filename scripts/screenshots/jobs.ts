import { getDevice, PHONE, TABLETS, type Device } from './devices';
import type { Scenario } from './scenario';
import { ADULT_SCENARIOS } from './scenarios/adultScenarios';
import { BACKUP_SCENARIOS } from './scenarios/backupScenarios';
import { EDITOR_SCENARIOS } from './scenarios/editorScenarios';
import { JOURNEY_SCENARIOS } from './scenarios/journeyScenarios';
import { PLAYER_SCENARIOS } from './scenarios/playerScenarios';
import { PROGRESS_SCENARIOS } from './scenarios/progressScenarios';
import { WORD_FAULT_SCENARIOS } from './scenarios/wordFaultScenarios';

const SCENARIOS = [
  ...JOURNEY_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...ADULT_SCENARIOS,
  ...PROGRESS_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...WORD_FAULT_SCENARIOS,
  ...BACKUP_SCENARIOS,
];

export interface Job {
  scenario: Scenario;
  device: Device;
  /** The states to save; every state when absent. */
  stateNames?: string[];
}

/** Without `size`, plans every state on the phone and the main states on both tablets. */
export function planJobs({ filter = '', size }: { filter?: string; size?: string }): Job[] {
  const scenarios = SCENARIOS.filter(({ name }) => new RegExp(filter).test(name));
  if (scenarios.length === 0) throw new Error(`No scenario name matches filter="${filter}"`);
  if (size) return scenarios.map((scenario) => ({ scenario, device: getDevice(size) }));

  return scenarios.flatMap((scenario) => {
    const stateNames = scenario.tabletStateNames;
    const tabletJobs = stateNames
      ? TABLETS.map((device) => ({ scenario, device, stateNames }))
      : [];
    return [{ scenario, device: PHONE }, ...tabletJobs];
  });
}
