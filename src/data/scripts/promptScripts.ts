import type { ClipCue, Cue } from '@/domain/cue';
import type { Round } from '@/domain/rounds/round';

import {
  createBasketCue,
  createPromptCue,
  createSentenceCue,
  createUnitsCue,
  createWordCue,
  separateCues,
} from './cues';
import { EXERCISE_ASSET_NAMES } from '../prompts';

type SoundTaskName = `${'opening' | 'closing'}_${'basket' | 'pairs'}`;
type TaskName = 'word_count' | 'rhyme' | 'segment' | 'blend' | 'deletion' | SoundTaskName;

/** Rounds with the same task name share an instruction and a question. */
export function getTaskName(round: Round): TaskName {
  return round.exerciseType === 'opening' || round.exerciseType === 'closing'
    ? `${round.exerciseType}_${round.mode}`
    : EXERCISE_ASSET_NAMES[round.exerciseType];
}

function getSubjectCues(round: Round): ClipCue[] {
  if (round.mode === 'pairs') return round.payload.items.map(createWordCue);
  if (round.mode === 'basket') return [createWordCue(round.payload.item)];
  switch (round.exerciseType) {
    case 'wordCount':
      return [createSentenceCue(round.payload.sentence)];
    case 'segment':
      return [createWordCue(round.payload.item)];
    case 'blend':
      return [createUnitsCue(round.payload.answer)];
    case 'deletion': {
      const { source, task } = round.payload;
      return [
        createWordCue(source),
        createPromptCue(`deletion_${task.side}`),
        createPromptCue('deletion_without'),
        { audioUri: task.syllableAudioUri, text: source.word },
      ];
    }
  }
}

/** The word, sentence or pictures that the round asks about. */
export function getSubjectScript(round: Round): Cue[] {
  return separateCues(getSubjectCues(round));
}

export function getPromptScript(round: Round): Cue[] {
  const basketCues = round.mode === 'basket' ? round.payload.baskets.map(createBasketCue) : [];
  const questionCue = createPromptCue(`question_${getTaskName(round)}`);
  return separateCues([...getSubjectCues(round), questionCue, ...basketCues]);
}

export function getInstructionScript(round: Round): Cue[] {
  return separateCues([createPromptCue(`instruction_${getTaskName(round)}`)]);
}
