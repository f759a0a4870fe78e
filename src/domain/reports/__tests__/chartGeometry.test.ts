import { getChartPoints } from '../chartGeometry';

const AREA = { x: 10, y: 5, width: 90, height: 100, weekCount: 4 };
const WEEKS = [
  { weeksAgo: 3, weekKey: '2026-12-20', roundCount: 10, firstTryCount: 4 },
  { weeksAgo: 0, weekKey: '2027-01-10', roundCount: 9, firstTryCount: 9 },
];

describe('getChartPoints', () => {
  test('runs time from right to left', () => {
    expect(getChartPoints(AREA, WEEKS).map(({ x }) => x)).toEqual([100, 10]);
  });

  test('puts 100% at the top', () => {
    expect(getChartPoints(AREA, WEEKS).map(({ y }) => y)).toEqual([65, 5]);
  });

  test('marks a week of fewer than 10 rounds as inconclusive', () => {
    expect(getChartPoints(AREA, WEEKS).map((point) => point.isConclusive)).toEqual([true, false]);
  });
});
