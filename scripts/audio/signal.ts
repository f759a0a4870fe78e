/** Operations on mono PCM, held as floating-point samples between -1 and 1. */

const FRAME_LENGTH = 256;
const FLOOR_DB = -120;
/** A frame this far below the loudest frame counts as a pause in `measureActiveRmsDb`. */
const ACTIVE_RANGE_DB = 25;

export const MAX_PEAK_DB = -2;

/** A vertex of a piecewise-linear amplitude envelope. */
export interface EnvelopePoint {
  sampleIndex: number;
  gain: number;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

function convertGainToDb(gain: number): number {
  return Math.max(20 * Math.log10(gain), FLOOR_DB);
}

export function convertMsToSamples(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function convertSamplesToMs(sampleCount: number, sampleRate: number): number {
  return Math.round((sampleCount * 1000) / sampleRate);
}

export function measurePeakDb(samples: Float32Array): number {
  return convertGainToDb(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

export function measureRmsDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return convertGainToDb(Math.sqrt(energy / Math.max(samples.length, 1)));
}

/** Returns the start index and level of each frame within `rangeDb` of the loudest frame. */
function findActiveFrames(
  samples: Float32Array,
  rangeDb: number,
): { startIndex: number; rmsDb: number }[] {
  const frames = Array.from({ length: Math.ceil(samples.length / FRAME_LENGTH) }, (_, index) => {
    const startIndex = index * FRAME_LENGTH;
    const rmsDb = measureRmsDb(samples.subarray(startIndex, startIndex + FRAME_LENGTH));
    return { startIndex, rmsDb };
  });
  const maxRmsDb = frames.reduce((max, frame) => Math.max(max, frame.rmsDb), FLOOR_DB);
  return frames.filter((frame) => frame.rmsDb >= maxRmsDb - rangeDb);
}

/** Measures the RMS level without pauses, so that padding does not change the result. */
export function measureActiveRmsDb(samples: Float32Array): number {
  const frames = findActiveFrames(samples, ACTIVE_RANGE_DB);
  const power = frames.reduce((sum, frame) => sum + convertDbToGain(frame.rmsDb) ** 2, 0);
  return convertGainToDb(Math.sqrt(power / Math.max(frames.length, 1)));
}

/** Returns the sample range from the first to the last frame within `rangeDb` of the loudest. */
export function findActiveRange(
  samples: Float32Array,
  rangeDb: number,
): { startIndex: number; endIndex: number } {
  const frames = findActiveFrames(samples, rangeDb);
  const lastStartIndex = frames.at(-1)?.startIndex ?? 0;
  return {
    startIndex: frames[0]?.startIndex ?? 0,
    endIndex: Math.min(lastStartIndex + FRAME_LENGTH, samples.length),
  };
}

/** Scales `samples` to `targetRmsDb`, or lower where the peak would exceed `MAX_PEAK_DB`. */
export function normalizeLevel(samples: Float32Array, targetRmsDb: number): Float32Array {
  const gain = convertDbToGain(
    Math.min(targetRmsDb - measureActiveRmsDb(samples), MAX_PEAK_DB - measurePeakDb(samples)),
  );
  return samples.map((sample) => sample * gain);
}

/** Multiplies `samples` by the envelope through `points`, which are sorted by `sampleIndex`. */
export function applyEnvelope(
  samples: Float32Array,
  points: readonly EnvelopePoint[],
): Float32Array {
  let nextPointIndex = 0;
  return samples.map((sample, sampleIndex) => {
    while ((points[nextPointIndex]?.sampleIndex ?? Infinity) <= sampleIndex) nextPointIndex += 1;
    const previous = points[nextPointIndex - 1];
    const next = points[nextPointIndex];
    if (!previous || !next) return sample * ((previous ?? next)?.gain ?? 1);
    const ratio = (sampleIndex - previous.sampleIndex) / (next.sampleIndex - previous.sampleIndex);
    return sample * (previous.gain + (next.gain - previous.gain) * ratio);
  });
}

/** Fades the first `fadeInLength` samples in and the last `fadeOutLength` samples out. */
export function applyFades(
  samples: Float32Array,
  fadeInLength: number,
  fadeOutLength: number,
): Float32Array {
  const lastIndex = samples.length - 1;
  return applyEnvelope(samples, [
    { sampleIndex: 0, gain: 0 },
    { sampleIndex: fadeInLength, gain: 1 },
    { sampleIndex: lastIndex - fadeOutLength, gain: 1 },
    { sampleIndex: lastIndex, gain: 0 },
  ]);
}

/** Returns `loopLength` samples, with everything after them mixed into the start of the loop. */
export function wrapLoopTail(samples: Float32Array, loopLength: number): Float32Array {
  const loop = new Float32Array(loopLength);
  samples.forEach((sample, index) => {
    loop[index % loopLength] = (loop[index % loopLength] ?? 0) + sample;
  });
  return loop;
}
