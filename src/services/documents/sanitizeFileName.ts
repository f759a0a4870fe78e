/** At two bytes per Hebrew letter, this stays below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = 'tslili';

const EXTENSION = /\.[A-Za-z0-9]{1,10}$/;
const COMBINING_MARKS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7]/g;
const UNSAFE_CHARACTERS = /[^\w\u05D0-\u05EA\u05F3\u05F4-]+/g;

/** Keeps the extension, Hebrew and Latin letters, digits, `-` and `_`; removes vowel points. */
export function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim()
    .slice(0, MAX_BASE_NAME_LENGTH)
    .trimEnd();
  return (baseName || FALLBACK_BASE_NAME) + extension;
}
