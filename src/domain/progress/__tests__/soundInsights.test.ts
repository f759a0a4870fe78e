import { createHits, createMisses, buildSummary } from './summaryBuilders';
import { getInconclusiveSounds, getWeakSounds } from '../soundInsights';

describe('getWeakSounds', () => {
  test('combines opening and closing rounds and counts what was chosen instead', () => {
    const summary = buildSummary(
      createHits(4, { targetSound: 'sa' }),
      createMisses(2, { targetSound: 'su', wrongAnswers: ['tsu'] }),
      createMisses(4, { exerciseType: 'closing', targetSound: 's', wrongAnswers: ['sh'] }),
    );
    expect(getWeakSounds(summary)).toEqual([
      {
        consonant: 's',
        roundCount: 10,
        missCount: 6,
        exerciseType: 'closing',
        confusions: [
          { consonant: 'sh', count: 4 },
          { consonant: 'ts', count: 2 },
        ],
      },
    ]);
  });

  test('draws no conclusion from 9 rounds', () => {
    expect(getWeakSounds(buildSummary(createMisses(9, { targetSound: 'sa' })))).toEqual([]);
  });

  test('ignores occasional misses', () => {
    const target = { targetSound: 'sa' };
    expect(getWeakSounds(buildSummary(createHits(9, target), createMisses(3, target)))).toEqual([]);
  });

  test('drops a sound that the child has since learned', () => {
    const target = { targetSound: 'sa' };
    expect(getWeakSounds(buildSummary(createMisses(12, target), createHits(12, target)))).toEqual(
      [],
    );
  });

  test('lists the highest miss rate first', () => {
    const summary = buildSummary(
      createHits(4, { targetSound: 'ba' }),
      createMisses(6, { targetSound: 'ba' }),
      createMisses(10, { targetSound: 'ma' }),
    );
    expect(getWeakSounds(summary).map((sound) => sound.consonant)).toEqual(['m', 'b']);
  });
});

test('getInconclusiveSounds lists repeated misses until the sound is weak', () => {
  const summary = buildSummary(
    createMisses(2, { targetSound: 'ba' }),
    createMisses(3, { targetSound: 'ma' }),
    createMisses(10, { targetSound: 'sa' }),
  );
  expect(getInconclusiveSounds(summary).map((sound) => sound.consonant)).toEqual(['m']);
});
