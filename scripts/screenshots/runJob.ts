import type { Browser } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import type { Device } from './devices';
import type { Job } from './jobs';
import { PreviewPage } from '../../test/e2e/support/previewPage';
import { PHONE_CONTEXT } from '../preview/chromium';

const DEFAULT_DELAY_MS = 600;
const ACTION_TIMEOUT_MS = 45_000;
const WEBP_OPTIONS = { quality: 80, smartSubsample: true };

/** A Lehmer generator in place of `Math.random`, so that a rerun captures the same rounds. */
const SEED_RANDOM_SCRIPT = `{
  let state = 20260901;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}`;

/** Thrown by `capture` to end a scenario whose remaining states the job does not save. */
class JobCompleteSignal extends Error {}

async function openDevice(browser: Browser, device: Device): Promise<PreviewPage> {
  const page = await browser.newPage({ ...PHONE_CONTEXT, viewport: device.viewport });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(SEED_RANDOM_SCRIPT);
  // A development server would reload the page whenever a file changes.
  await page.routeWebSocket(/.*/, () => undefined);
  const preview = await PreviewPage.create(page);
  await preview.session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  return preview;
}

/** Writes files such as `phone/01-first-launch-02-gate.webp` under `outputDirectory`. */
export async function runJob(
  browser: Browser,
  previewUrl: string,
  { scenario, device, stateNames }: Job,
  outputDirectory: string,
): Promise<void> {
  const directory = path.join(outputDirectory, device.directoryName);
  await mkdir(directory, { recursive: true });
  const preview = await openDevice(browser, device);
  const { page } = preview;
  const pendingStateNames = stateNames && new Set(stateNames);
  let stateCount = 0;

  async function capture(stateName: string, delayMs = DEFAULT_DELAY_MS): Promise<void> {
    stateCount += 1;
    await page.waitForTimeout(delayMs);
    if (pendingStateNames && !pendingStateNames.delete(stateName)) return;
    await page.waitForFunction('[...document.images].every((image) => image.complete)');

    const stateNumber = String(stateCount).padStart(2, '0');
    const fileName = `${scenario.name}-${stateNumber}-${stateName}${device.fileNameSuffix}.webp`;
    await sharp(await page.screenshot())
      .webp(WEBP_OPTIONS)
      .toFile(path.join(directory, fileName));
    if (pendingStateNames?.size === 0) throw new JobCompleteSignal();
  }

  try {
    await page.goto(
      scenario.sampleName ? `${previewUrl}/?sample=${scenario.sampleName}` : previewUrl,
    );
    await page.getByRole('button').first().waitFor();
    await scenario.run(preview, capture);
  } catch (error) {
    if (!(error instanceof JobCompleteSignal)) throw error;
  } finally {
    await page.close();
  }
}
