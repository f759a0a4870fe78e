import { shuffle, shuffleWeighted } from '../random';
import { MIN_CHOICE_DISTRACTOR_COUNT } from './blendRounds';
import { getDrawWeight, type BuildContext } from './buildContext';
import { uniqueBy } from '../collections';
import { LEVEL_PREFERENCES } from './levelPreferences';
import { createOptionArranger } from './optionOrder';
import type { DeletionRound } from './round';
import { areDistinguishable, areDuplicates, toWord, type Word } from './word';
import type { DeletionTask, StationContent } from '../schemas/station';

/** A task with its item ids resolved. */
export interface Deletion {
  task: DeletionTask;
  source: Word;
  answer: Word;
  /** Ordered from unrelated in sound to close in sound. */
  distractors: Word[];
}

/** Returns the tasks of `content` that have a source, an answer and enough clear distractors. */
export function getDeletions(content: StationContent): Deletion[] {
  if (!content.station.hasDeletion) return [];
  const items = [...content.items, ...content.deletionItems];
  const findWord = (itemId: string): Word | undefined => {
    const item = items.find(({ id }) => id === itemId);
    return item && toWord(item);
  };

  return content.deletionTasks.flatMap((task) => {
    const source = findWord(task.sourceItemId);
    const answer = findWord(task.answerItemId);
    if (!source || !answer) return [];
    const distractors = task.distractorItemIds
      .flatMap((itemId) => findWord(itemId) ?? [])
      .filter((word) => areDistinguishable(word, answer) && !areDuplicates(word, source));
    if (distractors.length < MIN_CHOICE_DISTRACTOR_COUNT) return [];
    return [{ task, source, answer, distractors }];
  });
}

/** Takes unrelated distractors from the start of the ordered list, and the others from its end. */
function selectDistractors({ distractors }: Deletion, { level }: BuildContext): Word[] {
  const remaining = [...distractors];
  return LEVEL_PREFERENCES[level].choiceDistractors.flatMap(
    (similarity) => (similarity === 'unrelated' ? remaining.shift() : remaining.pop()) ?? [],
  );
}

export function buildDeletionRounds(deletions: Deletion[], context: BuildContext): DeletionRound[] {
  const { random, roundLimit } = context;
  const arrangeOptions = createOptionArranger(random);
  const getWeight = ({ source }: Deletion): number => getDrawWeight(source.item.id, context);
  const shuffled = shuffleWeighted(deletions, getWeight, random);
  const drawn = uniqueBy(shuffled, ({ source }) => source.item.id).slice(0, roundLimit);

  const rounds = drawn.map((deletion): DeletionRound => {
    const { task, source, answer } = deletion;
    const options = arrangeOptions([answer], selectDistractors(deletion, context));
    return {
      id: `deletion:${task.id}`,
      exerciseType: 'deletion',
      mode: 'choice',
      payload: {
        task,
        source: source.item,
        answer: answer.item,
        options: options.map((word) => word.item),
      },
    };
  });
  return shuffle(rounds, random);
}
