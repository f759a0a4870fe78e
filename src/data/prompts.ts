import type { ExerciseType } from '@/domain/schemas/exercise';
import { toAssetUri, type MediaUri } from '@/domain/schemas/mediaUri';

import type prompts from './prompts.json';

export type PromptId = keyof typeof prompts;

/** The prompts that have numbered variants, such as `praise_3`. */
type PromptSeries =
  'praise' | 'retry' | 'exercise_done' | 'station_done' | 'word_total' | 'unit_total';

export const VARIANT_COUNTS = { praise: 8, retry: 3, exercise_done: 3 } as const;

/** How each exercise type is spelled in asset ids. */
export const EXERCISE_ASSET_NAMES = {
  wordCount: 'word_count',
  rhyme: 'rhyme',
  opening: 'opening',
  segment: 'segment',
  blend: 'blend',
  closing: 'closing',
  deletion: 'deletion',
} as const satisfies Record<ExerciseType, string>;

export function getPromptUri(promptId: PromptId): MediaUri {
  return toAssetUri(`prompts/${promptId}`);
}

/** `variantNumber` starts at 1. */
export function getPromptVariantUri(series: PromptSeries, variantNumber: number): MediaUri {
  return toAssetUri(`prompts/${series}_${variantNumber}`);
}
