import { createGateSum } from '../gateSum';
import { createSeededRandom } from '../random';

const random = createSeededRandom(1);
const SUMS = Array.from({ length: 500 }, () => createGateSum(random));

test('both terms and the sum have two digits', () => {
  const numbers = SUMS.flatMap(({ firstTerm, secondTerm }) => [
    firstTerm,
    secondTerm,
    firstTerm + secondTerm,
  ]);

  expect(numbers.filter((value) => value < 10 || value > 99)).toEqual([]);
});

test('the ones always carry', () => {
  expect(
    SUMS.filter(({ firstTerm, secondTerm }) => (firstTerm % 10) + (secondTerm % 10) < 10),
  ).toEqual([]);
});
