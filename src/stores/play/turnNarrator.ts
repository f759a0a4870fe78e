import { getPromptVariantUri, VARIANT_COUNTS } from '@/data/prompts';
import { createPromptCue, SHORT_PAUSE } from '@/data/scripts/cues';
import { getExplanationScript, getHintScript } from '@/data/scripts/feedbackScripts';
import {
  getInstructionScript,
  getPromptScript,
  getSubjectScript,
  getTaskName,
} from '@/data/scripts/promptScripts';
import type { ClipCue, Cue } from '@/domain/cue';
import type { RandomSource } from '@/domain/rounds/round';

import type { Turn } from './playState';

/** The time that an effect gets before the voice continues. */
const EFFECT_PAUSE = { pauseMs: 450 };
const CELEBRATION_PAUSE = { pauseMs: 1100 };

/** Chooses what the locomotive says at each point of a turn. */
export interface TurnNarrator {
  getOpeningScript(turn: Turn): Cue[];
  getIdleScript(turn: Turn): Cue[];
  getMissScript(turn: Turn): Cue[];
  getDecidedScript(turn: Turn): Cue[];
  getCelebrationScript(): Cue[];
}

export function createTurnNarrator(random: RandomSource): TurnNarrator {
  const lastVariants = { praise: 0, retry: 0, exercise_done: 0 };

  /** Never repeats the previous variant of the series. */
  function pickVariantCue(series: keyof typeof VARIANT_COUNTS): ClipCue {
    const variantCount = VARIANT_COUNTS[series];
    const step = 1 + Math.floor(random() * (variantCount - 1));
    lastVariants[series] = (lastVariants[series] + step) % variantCount;
    return { audioUri: getPromptVariantUri(series, lastVariants[series] + 1) };
  }

  function getInstructedScript({ round }: Turn): Cue[] {
    return [...getInstructionScript(round), ...getPromptScript(round)];
  }

  return {
    getOpeningScript(turn) {
      const { exercise, round, roundIndex } = turn;
      if (roundIndex === null) {
        return [createPromptCue('demo_start'), SHORT_PAUSE, ...getInstructedScript(turn)];
      }
      const previousRound = exercise.rounds[roundIndex - 1];
      const isNewTask = !previousRound || getTaskName(previousRound) !== getTaskName(round);
      return isNewTask ? getInstructedScript(turn) : [SHORT_PAUSE, ...getPromptScript(round)];
    },

    getIdleScript: getInstructedScript,

    getMissScript: ({ round, state }) => [
      EFFECT_PAUSE,
      pickVariantCue('retry'),
      SHORT_PAUSE,
      ...(state.isHintVisible ? getHintScript(round) : getSubjectScript(round)),
    ],

    getDecidedScript({ round, roundIndex, state }) {
      const isBrief = roundIndex !== null && state.status === 'correct';
      const explanation = getExplanationScript(
        round,
        state.decidingMove,
        isBrief ? 'brief' : 'full',
      );
      if (roundIndex === null) return [EFFECT_PAUSE, ...explanation, createPromptCue('demo_end')];
      const verdictCue = isBrief ? pickVariantCue('praise') : createPromptCue('reveal');
      return [EFFECT_PAUSE, verdictCue, ...explanation];
    },

    getCelebrationScript: () => [CELEBRATION_PAUSE, pickVariantCue('exercise_done'), EFFECT_PAUSE],
  };
}
