import { getOutputStatus, hashSource } from '../manifest';

describe('getOutputStatus', () => {
  test('reports nothing when the file exists and its hash is current', () => {
    expect(getOutputStatus({ sun: 'a' }, { sun: 'a' }, ['sun'])).toEqual({
      missing: [],
      unused: [],
      stale: [],
    });
  });

  test('reports a recorded output whose file was deleted as missing', () => {
    expect(getOutputStatus({ sun: 'a' }, { sun: 'a' }, []).missing).toEqual(['sun']);
  });

  test('reports a file without a source as unused', () => {
    expect(getOutputStatus({}, { sun: 'a' }, ['sun']).unused).toEqual(['sun']);
  });

  test('reports a file whose source changed as stale', () => {
    expect(getOutputStatus({ sun: 'b' }, { sun: 'a' }, ['sun']).stale).toEqual(['sun']);
  });

  test('reports a file without a recorded hash as stale', () => {
    expect(getOutputStatus({ sun: 'a' }, {}, ['sun']).stale).toEqual(['sun']);
  });
});

describe('hashSource', () => {
  test('depends on the boundaries between parts', () => {
    expect(hashSource('ab', 'c')).not.toBe(hashSource('a', 'bc'));
  });
});
