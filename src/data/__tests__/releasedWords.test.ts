import releasedIds from '@test/fixtures/v1/lexicon_ids.json';

import { getLexiconEntry } from '../lexicon';

test('every released lexicon id still exists, since custom stations refer to its assets', () => {
  expect(releasedIds.filter((id) => getLexiconEntry(id) === null)).toEqual([]);
});
