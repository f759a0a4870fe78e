import { sanitizeFileName } from '../sanitizeFileName';

test.each([
  ['keeps Hebrew, digits and hyphens', 'דוח נועה 2027-01-10.pdf', 'דוח נועה 2027-01-10.pdf'],
  ['removes vowel points', 'צְלִילִי.zip', 'צלילי.zip'],
  ['decomposes presentation forms', '\uFB2Aלום.zip', 'שלום.zip'],
  ['replaces path separators', '../a\\b/c.csv', 'a b c.csv'],
  ['replaces reserved and URI characters', 'a:b*c?d#e%f.csv', 'a b c d e f.csv'],
  ['removes direction marks and emoji', '\u202Eנועה 🦁.pdf', 'נועה.pdf'],
  ['falls back when no character is left', '🦁.zip', 'tslili.zip'],
  ['shortens a long name', `${'א'.repeat(300)}.zip`, `${'א'.repeat(80)}.zip`],
])('%s', (_, fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
