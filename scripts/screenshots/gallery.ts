import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { COLORS } from '@/theme/colors';

import { PHONE } from './devices';

/** The phone captures in the overview, without the numbers in their names. */
const OVERVIEW_NAMES = [
  'picker-three-children',
  'map-stars',
  'opening-baskets',
  'blend-question',
  'station-end-stars',
  'progress-summary',
];
const MARGIN = 24;
const CORNER_RADIUS = 36;

const INDEX_INTRODUCTION = `# Screenshots

These are captures of the browser preview in Chromium, with sample data. They are not from a device: the status bar, the keyboard and system dialogs are absent, and headers and switches look different on a phone.

\`npm run screenshots\` regenerates this directory. To look at one size or scenario, run \`npm run screenshots -- --size 360x640 --filter picker --output build/captures\`.

![Six phone screens](overview.webp)`;

function parseFileName(fileName: string): { scenarioName: string; stateName: string } {
  const [, scenarioName = '', stateName = ''] = /^\d+-(\D+)-\d+-(.+)\.webp$/.exec(fileName) ?? [];
  return { scenarioName, stateName };
}

export async function writeOverview(outputDirectory: string): Promise<void> {
  const directory = path.join(outputDirectory, PHONE.directoryName);
  const fileNames = await readdir(directory);
  const { width, height } = PHONE.viewport;
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );

  const screens = OVERVIEW_NAMES.map(async (name, index) => {
    const fileName = fileNames.find(
      (candidate) => candidate.replace(/\d+-/g, '') === `${name}.webp`,
    );
    if (!fileName) throw new Error(`The overview's capture "${name}" is not in ${directory}`);
    const input = await sharp(path.join(directory, fileName))
      .composite([{ input: cornerMask, blend: 'dest-in' }])
      .png()
      .toBuffer();
    return { input, top: MARGIN, left: MARGIN + index * (width + MARGIN) };
  });

  const canvas = {
    width: MARGIN + OVERVIEW_NAMES.length * (width + MARGIN),
    height: height + 2 * MARGIN,
    channels: 3,
    background: COLORS.text,
  } as const;
  await sharp({ create: canvas })
    .composite(await Promise.all(screens))
    .webp({ quality: 90, smartSubsample: true })
    .toFile(path.join(outputDirectory, 'overview.webp'));
}

async function formatLinkList(outputDirectory: string, directoryName: string): Promise<string> {
  const linksByScenario = new Map<string, string[]>();
  for (const fileName of (await readdir(path.join(outputDirectory, directoryName))).sort()) {
    const { scenarioName, stateName } = parseFileName(fileName);
    const link = `[${stateName}](${directoryName}/${fileName})`;
    linksByScenario.set(scenarioName, [...(linksByScenario.get(scenarioName) ?? []), link]);
  }
  return [...linksByScenario]
    .map(([name, links]) => `- **${name}**: ${links.join(', ')}`)
    .join('\n');
}

export async function writeIndex(outputDirectory: string): Promise<void> {
  const markdown = [
    INDEX_INTRODUCTION,
    '## Phone, 390×844',
    await formatLinkList(outputDirectory, 'phone'),
    '## Tablet, 820×1180 and 1180×820',
    await formatLinkList(outputDirectory, 'tablet'),
  ].join('\n\n');
  await writeFile(path.join(outputDirectory, 'README.md'), `${markdown}\n`);
}
