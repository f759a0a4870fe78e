import { convertMsToSamples } from '../signal';

export const SAMPLE_RATE = 22_050;

const FREQUENCY_HZ = 441;

/** Concatenates sine tones. An amplitude of 0 gives silence. */
export function createTone(...parts: [durationMs: number, amplitude: number][]): Float32Array {
  return Float32Array.from(
    parts.flatMap(([durationMs, amplitude]) =>
      Array<number>(convertMsToSamples(durationMs, SAMPLE_RATE)).fill(amplitude),
    ),
    (amplitude, index) => amplitude * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
}

export function sliceSamples(samples: Float32Array, startMs: number, endMs: number): Float32Array {
  return samples.subarray(
    convertMsToSamples(startMs, SAMPLE_RATE),
    convertMsToSamples(endMs, SAMPLE_RATE),
  );
}
