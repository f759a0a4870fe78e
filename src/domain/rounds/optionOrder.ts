import { sortBy } from '../collections';
import { shuffle } from '../random';
import type { RandomSource } from './round';

export type OptionArranger = <T>(answers: T[], distractors: T[]) => T[];

/**
 * Returns a function that orders the options of one round. Over the rounds of one exercise, it
 * puts the answers at the indexes that have held an answer least often.
 */
export function createOptionArranger(random: RandomSource): OptionArranger {
  const answerCounts: number[] = [];
  const getAnswerCount = (index: number): number => answerCounts[index] ?? 0;

  return (answers, distractors) => {
    const options = [...answers, ...shuffle(distractors, random)];
    const shuffledIndexes = shuffle([...options.keys()], random);
    const indexes = sortBy(shuffledIndexes, getAnswerCount);
    for (const index of indexes.slice(0, answers.length)) {
      answerCounts[index] = getAnswerCount(index) + 1;
    }
    return sortBy(options, (option) => indexes[options.indexOf(option)] ?? 0);
  };
}
