import {
  applyFades,
  measureActiveRmsDb,
  measurePeakDb,
  normalizeLevel,
  wrapLoopTail,
} from '../signal';
import { createTone } from './testSignals';

test('measureActiveRmsDb ignores pauses', () => {
  const samples = createTone([2000, 0], [2000, 0.1], [2000, 0]);

  expect(measureActiveRmsDb(samples)).toBeCloseTo(-23, 0);
});

test('normalizeLevel reaches the target RMS level', () => {
  expect(measureActiveRmsDb(normalizeLevel(createTone([500, 0.01]), -20))).toBeCloseTo(-20);
});

test('normalizeLevel stays below the target when the peak would exceed -2 dBFS', () => {
  const samples = createTone([500, 0.05]);
  samples[100] = 0.9;

  expect(measurePeakDb(normalizeLevel(samples, -20))).toBeCloseTo(-2);
});

test('applyFades ramps from silence and back to silence', () => {
  const samples = applyFades(new Float32Array(8).fill(1), 2, 4);

  expect([...samples]).toEqual([0, 0.5, 1, 1, 0.75, 0.5, 0.25, 0]);
});

test('wrapLoopTail mixes the tail into the start of the loop', () => {
  expect([...wrapLoopTail(Float32Array.of(1, 2, 3, 0.5, 0.25), 3)]).toEqual([1.5, 2.25, 3]);
});
