import { convertSamplesToMs, measureActiveRmsDb } from '../signal';
import { createTone, SAMPLE_RATE } from './testSignals';
import { processRecording } from '../speech/processRecording';
import type { SpeechClip } from '../speech/speechClips';

const WORD: SpeechClip = {
  clipId: 'words/sun',
  text: 'שֶׁמֶשׁ',
  phonemes: "'she.me.sh",
  style: 'word',
  rmsDb: -20,
};
const SEGMENTED_WORD: SpeechClip = { ...WORD, clipId: 'segmented/sun', style: 'units' };

/** Speech from 1000 to 1900 ms, with background noise 50 dB below it. */
const RECORDING = createTone([1000, 0.0001], [900, 0.03], [1500, 0.0001]);

/** Trimming is accurate to one analysis frame of 12 ms at each end. */
function roundToGrid(timeMs: number): number {
  return Math.round(timeMs / 20) * 20;
}

test('the silence around the speech is replaced by 200 ms of padding', () => {
  const { samples } = processRecording(RECORDING, WORD);

  expect(roundToGrid(convertSamplesToMs(samples.length, SAMPLE_RATE))).toBe(1100);
});

test('a recording without silence is padded', () => {
  const { samples } = processRecording(createTone([500, 0.1]), WORD);

  expect(convertSamplesToMs(samples.length, SAMPLE_RATE)).toBe(700);
});

test('the speech is brought to the level of the clip', () => {
  expect(measureActiveRmsDb(processRecording(RECORDING, WORD).samples)).toBeCloseTo(-20);
});

test('a whole word has no start times', () => {
  expect(processRecording(RECORDING, WORD).startsMs).toBeUndefined();
});

test('units are spaced evenly without a sidecar', () => {
  const { startsMs } = processRecording(RECORDING, SEGMENTED_WORD);

  expect(startsMs?.map(roundToGrid)).toEqual([80, 380, 680]);
});

test('sidecar times are shifted by the trimmed silence', () => {
  const { startsMs } = processRecording(RECORDING, SEGMENTED_WORD, [1000, 1200, 1800]);

  expect(startsMs?.map(roundToGrid)).toEqual([80, 280, 880]);
});

test('a sidecar with the wrong number of times is rejected', () => {
  expect(() => processRecording(RECORDING, SEGMENTED_WORD, [1000, 1200])).toThrow(
    'Expected 3 values in startsMs, found 2',
  );
});

test.each([[[1000, 1800, 1200]], [[1000, 1200, 2500]], [[1, 1.2, 1.8]]])(
  'the sidecar times %j are rejected',
  (startsMs) => {
    expect(() => processRecording(RECORDING, SEGMENTED_WORD, startsMs)).toThrow('must ascend');
  },
);

test('a silent recording is rejected', () => {
  expect(() => processRecording(createTone([500, 0.0001]), WORD)).toThrow('is silent');
});
