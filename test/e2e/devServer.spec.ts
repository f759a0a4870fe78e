import { spawn } from 'node:child_process';

import { expect, test } from './support/fixtures';

const PORT = 8197;
const SERVER_URL = `http://localhost:${PORT}`;
/** The first request bundles the whole app. */
const BUNDLE_TIMEOUT_MS = 400_000;

test('npm run dev serves a fresh install', async ({ page, preview }) => {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/startPreview.ts', '--port', String(PORT)],
    { stdio: 'ignore' },
  );
  try {
    await expect(() => fetch(SERVER_URL)).toPass({ timeout: BUNDLE_TIMEOUT_MS });
    await page.goto(SERVER_URL, { timeout: BUNDLE_TIMEOUT_MS });

    await expect(preview.getControl('הוספת ילד/ה')).toBeVisible({ timeout: 60_000 });
  } finally {
    await page.goto('about:blank');
    server.kill();
  }
});
