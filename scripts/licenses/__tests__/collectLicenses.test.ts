import { readTextFile } from '../../assets/files';
import {
  collectLicenses,
  LICENSES_PATH,
  listDependencyNames,
  unwrapLines,
  type Licenses,
} from '../collectLicenses';

describe('the licence list, which scripts/buildLicenses.ts writes', () => {
  const committedLicenses: Licenses = JSON.parse(readTextFile(LICENSES_PATH));

  it('names every dependency in package.json', () => {
    const listedNames = committedLicenses.libraries.flatMap(({ packageNames }) => packageNames);

    expect(listedNames.sort()).toEqual(listDependencyNames().sort());
  });

  it('holds the texts of the installed packages and of assets/licenses', () => {
    expect(committedLicenses).toEqual(collectLicenses());
  });
});

describe('unwrapLines', () => {
  const longLine = 'word '.repeat(14).trim();

  it('joins the lines of a wrapped paragraph', () => {
    expect(unwrapLines(`  ${longLine}\r\n  end\r\n`)).toBe(`${longLine} end`);
  });

  it('keeps short lines, paragraphs and copyright lines apart', () => {
    const text = `Title\n${longLine}\nCopyright 2020\n\n${longLine}\n\nEnd`;

    expect(unwrapLines(text)).toBe(text);
  });
});
