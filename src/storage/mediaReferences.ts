import { readIds } from './collections';
import { getMemberKey } from './keys';
import { readPreservedValues } from './preservedValues';
import type { ValidatedStorage } from './validatedStorage';

const MEDIA_URI_PATTERN = /media:([\w-]+\.[a-z0-9]+)/g;

/** Searches raw text, so that an unreadable station keeps its photos and recordings. */
export async function readReferencedFileNames(storage: ValidatedStorage): Promise<Set<string>> {
  const texts = (await readPreservedValues(storage.raw)).map(({ text }) => text);
  for (const name of ['station', 'draft'] as const) {
    for (const id of await readIds(storage, name)) {
      texts.push((await storage.raw.getItem(getMemberKey(name, id))) ?? '');
    }
  }
  const matches = texts.flatMap((text) => [...text.matchAll(MEDIA_URI_PATTERN)]);
  return new Set(matches.flatMap(([, fileName]) => fileName ?? []));
}
