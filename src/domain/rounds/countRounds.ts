import { splitLetters } from '../phonology/normalizeHebrew';
import { getUnits } from '../phonology/phonemes';
import { shuffle, shuffleWeighted } from '../random';
import { getDrawWeight, type BuildContext } from './buildContext';
import { groupBy, sortBy, uniqueBy } from '../collections';
import { getSentencePenalty, getWordPenalty } from './levelPreferences';
import type { SegmentRound, WordCountRound } from './round';
import { isStableAcrossPronunciations, type Word } from './word';
import { MAX_COUNT_ANSWER } from '../schemas/exercise';
import type { Sentence } from '../schemas/station';

/** A final ע, or a final ח after a vowel letter, which takes a furtive patach. */
const DISPUTED_SPELLING = /(ע|[וי]ח)$/;
const GUTTURAL_ENDING = /[חה]$/;
const PATACH = '\u05B7';

interface CountCandidate<T> {
  target: T;
  id: string;
  count: number;
  penalty: number;
}

/** Draws the targets with the lowest penalties, taking the possible counts in rotation. */
function drawTargets<T>(candidates: CountCandidate<T>[], context: BuildContext): T[] {
  const { random, roundLimit } = context;
  const groups = groupBy(candidates, ({ count, penalty }) => `${count}:${penalty}`);
  const ranked = shuffle([...groups.values()], random).flatMap((group) =>
    shuffleWeighted(group, ({ id }) => getDrawWeight(id, context), random)
      .slice(0, roundLimit)
      .map(({ target, penalty }, index) => ({ target, rank: penalty * roundLimit + index })),
  );
  const drawn = sortBy(ranked, ({ rank }) => rank).slice(0, roundLimit);
  return shuffle(drawn, random).map(({ target }) => target);
}

export function buildWordCountRounds(
  sentences: Sentence[],
  context: BuildContext,
): WordCountRound[] {
  const candidates = uniqueBy(sentences, ({ text }) => text).map((sentence) => ({
    target: sentence,
    id: sentence.id,
    count: sentence.wordCount,
    penalty: getSentencePenalty(sentence, context.level),
  }));
  return drawTargets(candidates, context).map((sentence) => ({
    id: `wordCount:${sentence.id}`,
    exerciseType: 'wordCount',
    mode: 'choice',
    payload: { sentence },
  }));
}

function hasPointedFurtivePatach({ spelling, item }: Word): boolean {
  return GUTTURAL_ENDING.test(spelling) && (splitLetters(item.word).pop() ?? '').includes(PATACH);
}

function hasUndisputedCount(word: Word): boolean {
  return (
    word.item.unitCount <= MAX_COUNT_ANSWER &&
    !DISPUTED_SPELLING.test(word.spelling) &&
    !hasPointedFurtivePatach(word) &&
    isStableAcrossPronunciations(word, (phonemes) => getUnits(phonemes).length)
  );
}

export function buildSegmentRounds(words: Word[], context: BuildContext): SegmentRound[] {
  const usableWords = context.exclusions === 'none' ? words : words.filter(hasUndisputedCount);
  const distinctWords = uniqueBy(shuffle(usableWords, context.random), (word) => word.spelling);
  const candidates = distinctWords.map((word) => ({
    target: word.item,
    id: word.item.id,
    count: word.item.unitCount,
    penalty: getWordPenalty(word, context.level),
  }));
  return drawTargets(candidates, context).map((item) => ({
    id: `segment:${item.id}`,
    exerciseType: 'segment',
    mode: 'choice',
    payload: { item },
  }));
}
