import { chromium } from '@playwright/test';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runConcurrently } from './common/runConcurrently';
import { getChromiumLaunchOptions } from './preview/chromium';
import { PROJECT_DIRECTORY } from './preview/expoCli';
import { exportPreview } from './preview/exportPreview';
import { serveDirectory } from './preview/serveDirectory';
import { writeIndex, writeOverview } from './screenshots/gallery';
import { planJobs, type Job } from './screenshots/jobs';
import { runJob } from './screenshots/runJob';

const WORKER_COUNT = 3;

const { values: options } = parseArgs({
  options: {
    /** A regular expression that selects scenarios by name. */
    filter: { type: 'string' },
    /** One of the sizes in screenshots/devices.ts, at which every state is captured. */
    size: { type: 'string' },
    output: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'screenshots') },
  },
});

async function runJobs(jobs: Job[], previewUrl: string): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  await runConcurrently(jobs, WORKER_COUNT, async (job) => {
    const title = `${job.scenario.name} at ${job.device.size}`;
    try {
      await runJob(browser, previewUrl, job, options.output);
      console.log(`Captured ${title}`);
    } catch (error) {
      console.error(`Failed to capture ${title}:`, error);
      process.exitCode = 1;
    }
  });
  await browser.close();
}

async function captureScreenshots(): Promise<void> {
  const jobs = planJobs(options);
  const isFullRun = options.filter === undefined && options.size === undefined;
  const server = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, close: async () => undefined }
    : await serveDirectory(await exportPreview(undefined, 'screenshots'));

  if (isFullRun) {
    for (const directoryName of new Set(jobs.map(({ device }) => device.directoryName))) {
      await rm(path.join(options.output, directoryName), { recursive: true, force: true });
    }
  }
  await runJobs(jobs, server.url).finally(server.close);
  if (isFullRun) await Promise.all([writeOverview(options.output), writeIndex(options.output)]);
}

void captureScreenshots();
