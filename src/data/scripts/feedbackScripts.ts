import type { ClipCue, Cue } from '@/domain/cue';
import type { BasketRound, ChoiceRound, Move, PairsRound, Round } from '@/domain/rounds/round';
import { getUnitAudioUri } from '@/domain/schemas/mediaUri';

import {
  createPromptCue,
  createSentenceCue,
  createUnitsCue,
  createWordCue,
  getBasketId,
  separateCues,
} from './cues';
import { getSubjectScript } from './promptScripts';
import { getPromptVariantUri } from '../prompts';

/** `brief` follows a correct answer; `full` follows a reveal and ends a worked example. */
export type ExplanationLength = 'brief' | 'full';

const SOUND_LINK_PROMPTS = { opening: 'starts_with', closing: 'ends_with' } as const;

function getChoiceCues(round: ChoiceRound, length: ExplanationLength): ClipCue[] {
  const isFull = length === 'full';
  switch (round.exerciseType) {
    case 'wordCount': {
      const { sentence } = round.payload;
      const totalCue = { audioUri: getPromptVariantUri('word_total', sentence.wordCount) };
      const stepsCue = { ...createSentenceCue(sentence), stepCount: sentence.wordCount };
      return isFull ? [stepsCue, totalCue] : [stepsCue];
    }
    case 'segment': {
      const { item } = round.payload;
      const totalCue = { audioUri: getPromptVariantUri('unit_total', item.unitCount) };
      return isFull ? [createUnitsCue(item), totalCue] : [createUnitsCue(item)];
    }
    case 'blend': {
      const { answer } = round.payload;
      const wordCue = { ...createWordCue(answer), movesWagons: true };
      return isFull ? [createUnitsCue(answer), wordCue] : [wordCue];
    }
    case 'deletion': {
      const { source, answer, task } = round.payload;
      const syllableCues = [
        createPromptCue('deletion_without'),
        { audioUri: task.syllableAudioUri },
      ];
      const answerCue = { ...createWordCue(answer), movesWagons: true };
      return [createWordCue(source), ...(isFull ? syllableCues : []), answerCue];
    }
  }
}

function getBasketCues(
  { exerciseType, payload }: BasketRound,
  length: ExplanationLength,
): ClipCue[] {
  const linkCues = length === 'full' ? [createPromptCue(SOUND_LINK_PROMPTS[exerciseType])] : [];
  const soundCue = {
    audioUri: getUnitAudioUri(payload.sound),
    highlightId: getBasketId(payload.sound),
  };
  return [createWordCue(payload.item), ...linkCues, soundCue];
}

function getPairCues(round: PairsRound, move: Move | null, length: ExplanationLength): ClipCue[] {
  const { items, pairs } = round.payload;
  const movedId = move?.kind === 'pair' ? move.draggedId : '';
  const { itemIds, sound } = pairs.find((pair) => pair.itemIds.includes(movedId)) ?? pairs[0];
  const wordCues = items.filter(({ id }) => itemIds.includes(id)).map(createWordCue);
  if (round.exerciseType === 'rhyme' || sound === null) {
    const linkCues = length === 'full' ? [createPromptCue('rhymes_with')] : [];
    return [...wordCues.slice(0, 1), ...linkCues, ...wordCues.slice(1)];
  }
  const soundCue = { audioUri: getUnitAudioUri(sound) };
  const linkCue = createPromptCue(SOUND_LINK_PROMPTS[round.exerciseType]);
  return length === 'full'
    ? wordCues.flatMap((wordCue) => [wordCue, linkCue, soundCue])
    : [...wordCues, soundCue];
}

/** Says why the answer is right. `move` selects the pair when the round holds two. */
export function getExplanationScript(
  round: Round,
  move: Move | null,
  length: ExplanationLength,
): Cue[] {
  if (round.mode === 'choice') return separateCues(getChoiceCues(round, length));
  if (round.mode === 'basket') return separateCues(getBasketCues(round, length));
  return separateCues(getPairCues(round, move, length));
}

/** Isolates the sound that decides the round, and leaves the last step to the child. */
export function getHintScript(round: Round): Cue[] {
  if (round.exerciseType === 'blend' || round.exerciseType === 'deletion') {
    return getSubjectScript(round);
  }
  return getExplanationScript(round, null, round.mode === 'choice' ? 'brief' : 'full');
}
