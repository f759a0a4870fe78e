import { measurePeakDb, measureRmsDb } from '../signal';
import { createTone, SAMPLE_RATE, sliceSamples } from './testSignals';
import { correctLevels } from '../speech/correctLevels';
import type { Phone } from '../speech/phones';

const PAUSE: Phone = { symbol: '_', durationMs: 200 };
const SILENT_DB = -120;

test('an unstressed vowel that is synthesized louder ends 4 dB below the stressed vowel', () => {
  const phones = [
    { symbol: 'a', durationMs: 200, levelDb: -4 },
    { symbol: 'i', durationMs: 200, levelDb: 0 },
  ];

  const output = correctLevels(createTone([200, 0.2], [200, 0.06]), phones, SAMPLE_RATE);

  const differenceDb =
    measureRmsDb(sliceSamples(output, 50, 150)) - measureRmsDb(sliceSamples(output, 250, 350));
  expect(differenceDb).toBeCloseTo(-4, 1);
});

test('a nearly silent phone is amplified by at most 14 dB', () => {
  const input = createTone([200, 0.001]);

  const output = correctLevels(input, [{ symbol: 'f', durationMs: 200, levelDb: 0 }], SAMPLE_RATE);

  expect(measureRmsDb(output) - measureRmsDb(input)).toBeCloseTo(14, 1);
});

test('the closure of a voiceless stop after a pause is muted', () => {
  const phones = [PAUSE, { symbol: 't', durationMs: 100 }];

  const output = correctLevels(createTone([300, 0.1]), phones, SAMPLE_RATE);

  expect(measurePeakDb(sliceSamples(output, 0, 235))).toBe(SILENT_DB);
});

test('the burst of a voiceless stop after a pause keeps its level', () => {
  const phones = [PAUSE, { symbol: 't', durationMs: 100 }];

  const output = correctLevels(createTone([300, 0.1]), phones, SAMPLE_RATE);

  expect(measurePeakDb(sliceSamples(output, 250, 300))).toBeCloseTo(-20, 1);
});

test('the onset of a fricative after a pause keeps its level', () => {
  const phones = [PAUSE, { symbol: 's', durationMs: 100 }];

  const output = correctLevels(createTone([300, 0.1]), phones, SAMPLE_RATE);

  expect(measurePeakDb(sliceSamples(output, 200, 210))).toBeCloseTo(-20, 1);
});
