import { memoize } from '@/domain/collections';
import type { BuiltInWord } from '@/domain/editor/builtInWord';
import { stripPoints } from '@/domain/phonology/normalizeHebrew';

import { getBuiltInContent } from './builtInStations';
import { createLexiconItem, LEXICON } from './lexicon';

const LEXICON_STATION_ID = 'lexicon';

// Computed on first use, so start-up does not normalize the lexicon.
const createWords = memoize((entries: typeof LEXICON): BuiltInWord[] =>
  entries.map((entry) => ({
    item: createLexiconItem(entry, LEXICON_STATION_ID),
    spellings: [...entry.spellings, stripPoints(entry.word)],
  })),
);

/** Returns the whole lexicon, or only the words of the built-in station `topicId`. */
export function getBuiltInWords(topicId: string | null = null): BuiltInWord[] {
  const words = createWords(LEXICON);
  if (topicId === null) return words;
  const itemIds = new Set(getBuiltInContent(topicId)?.items.map(({ id }) => id));
  return words.filter(({ item }) => itemIds.has(item.id));
}
