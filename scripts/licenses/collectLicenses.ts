import fs from 'node:fs';

import { groupBy } from '@/domain/collections';

import { readTextFile, resolveProjectPath } from '../assets/files';

export const LICENSES_PATH = 'src/data/generated/licenses.json';

const CONTENT_LICENSE_PATHS = {
  notoEmoji: 'assets/licenses/noto_emoji.txt',
  fredoka: 'node_modules/@expo-google-fonts/fredoka/LICENSE_FONT',
  rubik: 'node_modules/@expo-google-fonts/rubik/LICENSE_FONT',
  notoSansHebrew: 'node_modules/@expo-google-fonts/noto-sans-hebrew/LICENSE_FONT',
  ionicons: 'assets/licenses/ionicons.txt',
  mbrola: 'assets/licenses/mbrola_hb2.txt',
  museScore: 'assets/licenses/musescore_general.txt',
};

/** For packages that are published without their licence file. */
const FALLBACK_LICENSE_PATHS: Record<string, string> = {
  '@react-native-community/slider': 'assets/licenses/react_native_slider.txt',
};

const LICENSE_FILE_NAME = /^licen[cs]e(\.md|\.txt)?$/i;
const HORIZONTAL_RULE = /^[-=]{5,}$/gm;
/** A line break after a line of at least 55 characters, unless a copyright line follows. */
const WRAPPED_LINE_END = /(?<=^.{55,})\n(?!\n|Copyright)/gm;

interface LibraryLicense {
  packageNames: string[];
  text: string;
}

export interface Licenses {
  content: Record<string, string>;
  /** Packages with the same licence text share an entry. */
  libraries: LibraryLicense[];
}

/** Removes the indentation and the fixed-width line breaks of `text`, and keeps every word. */
export function unwrapLines(text: string): string {
  return text
    .replace(/^[ \t]+|[ \t\r]+$/gm, '')
    .replace(HORIZONTAL_RULE, '')
    .replace(WRAPPED_LINE_END, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function findLicensePath(packageName: string): string {
  const directory = `node_modules/${packageName}`;
  const fileName = fs
    .readdirSync(resolveProjectPath(directory))
    .find((name) => LICENSE_FILE_NAME.test(name));
  const licensePath = fileName ? `${directory}/${fileName}` : FALLBACK_LICENSE_PATHS[packageName];
  if (!licensePath) {
    throw new Error(`"${packageName}" has no licence file; add it to FALLBACK_LICENSE_PATHS`);
  }
  return licensePath;
}

export function listDependencyNames(): string[] {
  const manifest: { dependencies: object } = JSON.parse(readTextFile('package.json'));
  return Object.keys(manifest.dependencies);
}

export function collectLicenses(): Licenses {
  const packageNamesByText = groupBy(listDependencyNames(), (packageName) =>
    unwrapLines(readTextFile(findLicensePath(packageName))),
  );
  return {
    content: Object.fromEntries(
      Object.entries(CONTENT_LICENSE_PATHS).map(([id, licensePath]) => [
        id,
        unwrapLines(readTextFile(licensePath)),
      ]),
    ),
    libraries: [...packageNamesByText].map(([text, packageNames]) => ({ packageNames, text })),
  };
}
