import { createSeededRandom, shuffle, shuffleWeighted } from '../random';

const SAMPLE_COUNT = 6000;

function drawSamples<T>(draw: () => T): T[] {
  return Array.from({ length: SAMPLE_COUNT }, draw);
}

function getFrequency<T>(samples: T[], expected: T): number {
  return samples.filter((sample) => sample === expected).length / samples.length;
}

describe('createSeededRandom', () => {
  test('repeats its sequence for the same seed', () => {
    expect(drawSamples(createSeededRandom(7))).toEqual(drawSamples(createSeededRandom(7)));
  });

  test('gives another sequence for another seed', () => {
    expect(createSeededRandom(7)()).not.toBe(createSeededRandom(8)());
  });

  test('stays within [0, 1)', () => {
    expect(drawSamples(createSeededRandom(-1)).every((value) => value >= 0 && value < 1)).toBe(
      true,
    );
  });
});

describe('shuffle', () => {
  test.each(['abc', 'acb', 'bac', 'bca', 'cab', 'cba'])('gives %s one time in six', (order) => {
    const random = createSeededRandom(1);
    const orders = drawSamples(() => shuffle(['a', 'b', 'c'], random).join(''));
    expect(Math.abs(getFrequency(orders, order) - 1 / 6)).toBeLessThan(0.02);
  });

  test('leaves its input unchanged', () => {
    const values = [1, 2, 3, 4, 5];
    shuffle(values, createSeededRandom(1));
    expect(values).toEqual([1, 2, 3, 4, 5]);
  });
});

test('shuffleWeighted puts a value first in proportion to its weight', () => {
  const random = createSeededRandom(1);
  const firstValues = drawSamples(() => shuffleWeighted([1, 3, 6], (value) => value, random)[0]);
  expect(Math.abs(getFrequency(firstValues, 6) - 0.6)).toBeLessThan(0.02);
});
