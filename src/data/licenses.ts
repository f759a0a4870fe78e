import licenses from './generated/licenses.json';
import { CONTENT_CREDITS, formatPackageCount } from './strings/aboutStrings';

export interface License {
  title: string;
  description?: string;
  /** The English licence text. */
  text: string;
}

const { content, libraries } = licenses;

export const CONTENT_LICENSES: License[] = [
  { title: 'Noto Emoji', description: CONTENT_CREDITS.notoEmoji, text: content.notoEmoji },
  { title: 'Fredoka', description: CONTENT_CREDITS.fredoka, text: content.fredoka },
  { title: 'Rubik', description: CONTENT_CREDITS.rubik, text: content.rubik },
  {
    title: 'Noto Sans Hebrew',
    description: CONTENT_CREDITS.notoSansHebrew,
    text: content.notoSansHebrew,
  },
  { title: 'Ionicons', description: CONTENT_CREDITS.ionicons, text: content.ionicons },
  { title: 'MBROLA hb2', description: CONTENT_CREDITS.mbrola, text: content.mbrola },
  { title: 'MuseScore General', description: CONTENT_CREDITS.museScore, text: content.museScore },
];

/** Keeps the `@` of a scoped package at the start of its name inside right-to-left text. */
const LEFT_TO_RIGHT_MARK = '\u200E';

export const LIBRARY_LICENSES: License[] = libraries.map(({ packageNames, text }) => ({
  title: LEFT_TO_RIGHT_MARK + packageNames[0],
  description: packageNames.length > 1 ? formatPackageCount(packageNames.length - 1) : undefined,
  text: `${packageNames.join(', ')}\n\n${text}`,
}));
