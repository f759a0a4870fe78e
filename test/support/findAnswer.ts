import { getBuiltInContents } from '@/data/builtInStations';
import { createLexiconItem, LEXICON } from '@/data/lexicon';
import type { Item } from '@/domain/schemas/station';

/** The label of the control to tap, or the labels of a card and of where to drop it. */
export type Answer = [string] | [string, string];

export interface Answers {
  correct: Answer;
  wrong: Answer;
}

const CONTENTS = getBuiltInContents();
const LEXICON_ITEMS = LEXICON.map((entry) => createLexiconItem(entry, 'lexicon'));
const SOUND_FIELDS = {
  rhyme: 'rhymeGroup',
  opening: 'openingUnit',
  closing: 'closingUnit',
} as const;

function findLastClip(clips: string[], directory: string): string | undefined {
  return clips.findLast((clip) => clip.startsWith(`${directory}/`))?.slice(directory.length + 1);
}

function findChoiceLabel(exerciseType: string, clips: string[]): string {
  const findItem = (id?: string): Item | undefined => LEXICON_ITEMS.find((item) => item.id === id);
  if (exerciseType === 'wordCount') {
    const sentences = CONTENTS.flatMap((content) => content.sentences);
    return String(sentences.find(({ id }) => id === findLastClip(clips, 'sentences'))?.wordCount);
  }
  if (exerciseType === 'segment') return String(findItem(findLastClip(clips, 'words'))?.unitCount);
  if (exerciseType === 'blend') return String(findItem(findLastClip(clips, 'segmented'))?.word);
  const tasks = CONTENTS.flatMap((content) => content.deletionTasks);
  const task = tasks.find(({ id }) => id === findLastClip(clips, 'syllables'));
  return String(findItem(task?.answerItemId)?.word);
}

function splitAnswers(candidates: Answer[], isCorrect: (answer: Answer) => boolean): Answers {
  const correct = candidates.find(isCorrect);
  const wrong = candidates.find((answer) => !isCorrect(answer));
  if (!correct || !wrong) {
    throw new Error(`Expected a correct and a wrong answer in ${JSON.stringify(candidates)}`);
  }
  return { correct, wrong };
}

/**
 * Answers a round of built-in words as a child who hears correctly would: from the board's test id,
 * the labels of its options and the clips heard. Returns null until the question has been heard.
 */
export function findAnswers(
  boardId: string,
  optionLabels: string[],
  clips: string[],
): Answers | null {
  const questionIndex = clips.findLastIndex((clip) => clip.startsWith('prompts/question_'));
  if (questionIndex < 0) return null;
  const [, exerciseType = '', mode] = boardId.split('-');
  const labels = optionLabels.map((label) => label.split(',')[0] ?? '');

  if (mode === 'choice') {
    const expectedLabel = findChoiceLabel(exerciseType, clips.slice(0, questionIndex));
    return splitAnswers(
      labels.map((label) => [label]),
      ([label]) => label === expectedLabel,
    );
  }

  const field = SOUND_FIELDS[exerciseType as keyof typeof SOUND_FIELDS];
  const getSound = (word?: string): string | null | undefined =>
    LEXICON_ITEMS.find((item) => item.word === word)?.[field];
  if (mode === 'pairs') {
    const pairs = labels.flatMap((first, index) =>
      labels.slice(index + 1).map((second): Answer => [first, second]),
    );
    return splitAnswers(
      pairs,
      ([first, second]) => !!getSound(first) && getSound(first) === getSound(second),
    );
  }

  const word = labels.at(-1) ?? '';
  const basketLabels = labels.slice(0, -1);
  const basketClips = clips.slice(questionIndex + 1, questionIndex + 1 + basketLabels.length);
  if (basketClips.length < basketLabels.length) return null;
  const unitClip = `units/${getSound(word)?.replace('?', 'q')}`;
  const consonantClip = unitClip.replace(/[aeiou]$/, '');
  const expectedLabel =
    basketLabels[basketClips.findIndex((clip) => clip === unitClip || clip === consonantClip)];
  return splitAnswers(
    basketLabels.map((label) => [word, label]),
    ([, label]) => label === expectedLabel,
  );
}
