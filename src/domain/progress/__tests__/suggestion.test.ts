import { createHits, createMisses, buildSummary } from './summaryBuilders';
import { getSuggestion } from '../suggestion';

describe('getSuggestion', () => {
  test('suggests nothing from fewer than 10 rounds of each exercise', () => {
    const summary = buildSummary(createMisses(9), createMisses(5, { exerciseType: 'rhyme' }));
    expect(getSuggestion(summary)).toEqual({ kind: 'insufficient' });
  });

  test('suggests nothing when every conclusive skill is strong', () => {
    const summary = buildSummary(createHits(10), createMisses(5, { exerciseType: 'rhyme' }));
    expect(getSuggestion(summary)).toEqual({ kind: 'onTrack' });
  });

  test('suggests the least accurate skill', () => {
    const summary = buildSummary(
      createHits(7),
      createMisses(3),
      createHits(4, { exerciseType: 'blend' }),
      createMisses(6, { exerciseType: 'blend' }),
    );
    expect(getSuggestion(summary)).toMatchObject({
      kind: 'skill',
      plan: { exerciseType: 'blend', consonant: null },
    });
  });

  test('suggests a weak sound in the exercise where it is missed', () => {
    const summary = buildSummary(createMisses(10, { exerciseType: 'closing', targetSound: 's' }));
    expect(getSuggestion(summary)).toMatchObject({
      kind: 'sound',
      plan: { exerciseType: 'closing', consonant: 's' },
    });
  });

  test('suggests a weak skill that a weak sound cannot explain', () => {
    const summary = buildSummary(
      createHits(10),
      createMisses(10, { targetSound: 'sa' }),
      createMisses(10, { exerciseType: 'rhyme' }),
    );
    expect(getSuggestion(summary)).toMatchObject({ plan: { exerciseType: 'rhyme' } });
  });

  test('suggests the whole exercise when many of its sounds are weak', () => {
    const misses = ['ba', 'ma', 'sa', 'ka'].map((targetSound) => createMisses(10, { targetSound }));
    expect(getSuggestion(buildSummary(...misses))).toMatchObject({
      kind: 'skill',
      plan: { exerciseType: 'opening', consonant: null },
    });
  });
});
