import fs from 'node:fs';
import { z } from 'zod';

import { findNotoSvg, NOTO_PREFIX } from './notoIcons';
import { listFiles, readJsonFile, readTextFile, resolveProjectPath } from '../assets/files';

export const IMAGE_DIRECTORY = 'assets/images';
export const APP_ICON_DIRECTORY = 'assets/app';

const ICON_SIZE = 384;
const HAND_ICON = 'backhand-index-pointing-up';
const ARTWORK_GROUPS = ['interface', 'map', 'scenes'];

type Encoding = { format: 'png' } | { format: 'webp'; quality: number; alphaQuality: number };

const WORD_ENCODING: Encoding = { format: 'webp', quality: 72, alphaQuality: 60 };
// Scene layers have wide gradients and translucent areas, which band at lower settings.
const ARTWORK_ENCODING: Encoding = { format: 'webp', quality: 88, alphaQuality: 100 };

export interface ImageSource {
  /** Relative to the project root. */
  outputPath: string;
  /** Undefined when the SVG file or the Noto icon does not exist. */
  svg: string | undefined;
  /** Side of the square output in pixels. Undefined selects the size of the root `<svg>`. */
  size?: number;
  encoding: Encoding;
}

const lexiconSchema = z.array(z.object({ id: z.string(), picture: z.string() }));
const avatarsSchema = z.array(z.object({ name: z.string(), icon: z.string() }));

function getImagePath(imageId: string): string {
  return `${IMAGE_DIRECTORY}/${imageId}.webp`;
}

function findWordSvg(id: string, picture: string): string | undefined {
  const drawingPath = `art/words/${id}.svg`;
  if (fs.existsSync(resolveProjectPath(drawingPath))) return readTextFile(drawingPath);
  return picture.startsWith(NOTO_PREFIX)
    ? findNotoSvg(picture.slice(NOTO_PREFIX.length))
    : undefined;
}

function listWordSources(): ImageSource[] {
  const lexicon = readJsonFile('src/data/lexicon.json', lexiconSchema);
  return lexicon.map(({ id, picture }) => ({
    outputPath: getImagePath(`words/${id}`),
    svg: findWordSvg(id, picture),
    size: ICON_SIZE,
    encoding: WORD_ENCODING,
  }));
}

function createIconSource(imageId: string, iconName: string): ImageSource {
  return {
    outputPath: getImagePath(imageId),
    svg: findNotoSvg(iconName),
    size: ICON_SIZE,
    encoding: ARTWORK_ENCODING,
  };
}

function listAvatarSources(): ImageSource[] {
  const avatars = readJsonFile('src/data/avatars.json', avatarsSchema);
  return avatars.map(({ name, icon }) => createIconSource(`avatars/${name}`, icon));
}

function listDirectorySources(
  sourceDirectory: string,
  outputDirectory: string,
  encoding: Encoding,
): ImageSource[] {
  return listFiles(sourceDirectory, '.svg').map((file) => ({
    outputPath: `${outputDirectory}/${file.replace(/svg$/, encoding.format)}`,
    svg: readTextFile(`${sourceDirectory}/${file}`),
    encoding,
  }));
}

/** Lists every image that the lexicon, the avatar list and the files under art/ call for. */
export function listImageSources(): ImageSource[] {
  return [
    ...listWordSources(),
    ...listAvatarSources(),
    createIconSource('interface/hand', HAND_ICON),
    ...ARTWORK_GROUPS.flatMap((group) =>
      listDirectorySources(`art/${group}`, `${IMAGE_DIRECTORY}/${group}`, ARTWORK_ENCODING),
    ),
    ...listDirectorySources('art/app', APP_ICON_DIRECTORY, { format: 'png' }),
  ];
}
