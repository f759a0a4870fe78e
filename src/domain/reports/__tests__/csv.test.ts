import { formatCsvRows } from '../csv';

describe('formatCsvRows', () => {
  test('terminates every row, so that the output of two calls can be joined', () => {
    expect(formatCsvRows([['נועה', 1]]) + formatCsvRows([['איתי', 2]])).toBe(
      'נועה,1\r\nאיתי,2\r\n',
    );
  });

  test('writes nothing for no rows', () => {
    expect(formatCsvRows([])).toBe('');
  });

  test('quotes commas and quotation marks', () => {
    expect(formatCsvRows([['a,"b"']])).toBe('"a,""b"""\r\n');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
    'keeps %j as text',
    (cell) => {
      expect(formatCsvRows([[cell]])).toBe(`"'${cell}"\r\n`);
    },
  );
});
