import { createHits, createMisses, buildSummary } from './summaryBuilders';
import { getReviewWeights } from '../reviewWeights';

describe('getReviewWeights', () => {
  test('prefers a missed target', () => {
    const summary = buildSummary(createMisses(1, { targetIds: ['lion'] }), createHits(1));
    expect(getReviewWeights(summary, 'opening').byTargetId).toEqual({ lion: 1 });
  });

  test('stops preferring a target after a first-try success', () => {
    const summary = buildSummary(createMisses(1), createHits(1));
    expect(getReviewWeights(summary, 'opening').byTargetId).toEqual({});
  });

  test('weights a consonant by its miss rate', () => {
    const summary = buildSummary(
      createMisses(1, { targetSound: 'sa' }),
      createHits(3, { targetSound: 'sa' }),
      createHits(1, { targetSound: 'ma' }),
    );
    expect(getReviewWeights(summary, 'opening').byConsonant).toEqual({
      s: expect.closeTo(0.4),
      m: 0,
    });
  });

  test('reviews a missed opening sound as a closing sound too', () => {
    const summary = buildSummary(createMisses(1, { targetSound: 'sa' }));
    expect(getReviewWeights(summary, 'closing').byConsonant).toEqual({ s: 1 });
  });
});
