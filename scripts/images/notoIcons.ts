import { z } from 'zod';

import { readJsonFile } from '../assets/files';

/** Starts the `picture` of a lexicon entry that shows a Noto icon. */
export const NOTO_PREFIX = 'noto:';

const dimensionsSchema = z.object({ width: z.number(), height: z.number() });

const iconSetSchema = dimensionsSchema.extend({
  icons: z.record(z.string(), dimensionsSchema.partial().extend({ body: z.string() })),
  aliases: z.record(z.string(), z.object({ parent: z.string() })),
});

const iconSet = readJsonFile(require.resolve('@iconify-json/noto/icons.json'), iconSetSchema);

/** Returns the Noto Emoji icon `iconName` as an SVG document, or undefined for an unknown name. */
export function findNotoSvg(iconName: string): string | undefined {
  const icon = iconSet.icons[iconSet.aliases[iconName]?.parent ?? iconName];
  if (!icon) return undefined;
  const viewBox = `0 0 ${icon.width ?? iconSet.width} ${icon.height ?? iconSet.height}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${icon.body}</svg>`;
}
