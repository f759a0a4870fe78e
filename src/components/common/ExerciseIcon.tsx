import type { ReactElement } from 'react';

import { EXERCISE_ASSET_NAMES } from '@/data/prompts';
import type { ExerciseType } from '@/domain/schemas/exercise';
import { toAssetUri } from '@/domain/schemas/mediaUri';

import { Picture } from './Picture';

interface Props {
  exerciseType: ExerciseType;
  size: number;
}

export function ExerciseIcon({ exerciseType, size }: Props): ReactElement {
  const uri = toAssetUri(`interface/exercise_${EXERCISE_ASSET_NAMES[exerciseType]}`);
  return <Picture uri={uri} size={size} />;
}
