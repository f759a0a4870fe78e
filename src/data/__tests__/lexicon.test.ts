import { stripPoints } from '@/domain/phonology/normalizeHebrew';
import { segmentWord } from '@/domain/phonology/segmentWord';

import { findContentErrors } from '../../../scripts/content/findContentErrors';
import { readContent } from '../../../scripts/content/readContent';

const content = readContent();
const { lexicon, stations } = content;

/** Unpointed words whose spoken form does not follow from their points, by cause. */
const LEXICON_EXCEPTIONS = {
  tsereYodAsDiphthong: ['ביגלה'],
  qamatsGadolBeforeShva: ['סבתא'],
};
const SENTENCE_EXCEPTIONS = {
  tsereYodAsDiphthong: ['אחרי', 'זיתים', 'לפני', 'בין', 'שני'],
  qamatsGadolBeforeShva: ['נפלה', 'מצאה', 'האניה', 'לרחוב'],
  qamatsQatanInMonosyllable: ['כל'],
  vocalShvaOfPrefix: ['בתוך', 'בשבועות', 'בסיר', 'בחליל', 'בכדור', 'בחול'],
  vocalShvaAfterConjunction: ['והירקות', 'ולבנים'],
  spokenPlosiveAfterPrefix: ['בפיתה', 'בפסח', 'בפורים', 'בפטיש'],
  spokenVowelOnAyin: ['במעגל'],
};

interface Transcription {
  word: string;
  phonemes: string;
}

function listDisagreeingWords(transcriptions: Transcription[]): Set<string> {
  const disagreeing = transcriptions.filter(
    ({ word, phonemes }) => segmentWord(word).join('.') !== phonemes.replace("'", ''),
  );
  return new Set(disagreeing.map(({ word }) => stripPoints(word)));
}

function splitUtterance({ text, phonemes }: { text: string; phonemes: string }): Transcription[] {
  const transcribedWords = phonemes.replace(/ [,.!]/g, '').split(' ');
  return text
    .replace(/[,.!]/g, '')
    .split(' ')
    .map((word, index) => ({ word, phonemes: transcribedWords[index] ?? '' }));
}

function removeVowelLetters(word: string): string {
  return stripPoints(word).replace(/[אהוי]/g, '');
}

test('ids and pictures are unique, references resolve and word counts match', () => {
  expect(findContentErrors(content)).toEqual([]);
});

test('the lexicon has at least 420 words', () => {
  expect(lexicon.length).toBeGreaterThanOrEqual(420);
});

test('every word agrees with segmentWord or is a listed exception', () => {
  expect(listDisagreeingWords(lexicon)).toEqual(new Set(Object.values(LEXICON_EXCEPTIONS).flat()));
});

test('every sentence and welcome agrees with segmentWord apart from the listed exceptions', () => {
  const utterances = stations.flatMap(({ welcome, sentences }) => [welcome, ...sentences]);

  expect(listDisagreeingWords(utterances.flatMap(splitUtterance))).toEqual(
    new Set(Object.values(SENTENCE_EXCEPTIONS).flat()),
  );
});

test('a spelling differs from its pointed word only in vowel letters', () => {
  const misspelled = lexicon.filter(({ word, spellings }) =>
    spellings.some((spelling) => removeVowelLetters(spelling) !== removeVowelLetters(word)),
  );

  expect(misspelled).toEqual([]);
});

test('an alternate pronunciation differs from the main one', () => {
  expect(lexicon.filter(({ phonemes, flags }) => flags?.alternatePhonemes === phonemes)).toEqual(
    [],
  );
});
