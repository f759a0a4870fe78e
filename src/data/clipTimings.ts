import { getAssetId, type MediaUri } from '@/domain/schemas/mediaUri';

import audioTimings from './generated/audioTimings.json';

/** The longest recording that an adult can make. */
export const MAX_RECORDING_MS = 15_000;

/** The assumed pace of an adult's segmented recording, which has no timings. */
const RECORDED_STEP_MS = 800;

const TIMINGS: Record<string, { durationMs: number; startsMs?: number[] } | undefined> =
  audioTimings;

export function getMaxDurationMs(uri: MediaUri): number {
  return TIMINGS[getAssetId(uri) ?? '']?.durationMs ?? MAX_RECORDING_MS;
}

/** Returns the time at which each of the `stepCount` words or units of the clip starts. */
export function getStepStartsMs(uri: MediaUri, stepCount: number): number[] {
  return (
    TIMINGS[getAssetId(uri) ?? '']?.startsMs ??
    Array.from({ length: stepCount }, (_, index) => index * RECORDED_STEP_MS)
  );
}
