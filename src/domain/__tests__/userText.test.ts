import { cleanMultilineText, cleanSingleLineText } from '../userText';

describe('cleanSingleLineText', () => {
  it.each([
    ['surrounding spaces', '  נועה\u00A0', 'נועה'],
    ['repeated whitespace', 'בת \t\n אל', 'בת אל'],
    ['direction marks', '\u200F\u202Bנועה\u202C \u2069', 'נועה'],
    ['control characters', 'נו\u0000ע\u007Fה', 'נועה'],
    ['a joiner between letters', 'נו\u200Dעה', 'נועה'],
  ])('removes %s', (_, text, expectedText) => {
    expect(cleanSingleLineText(text)).toBe(expectedText);
  });

  it.each(['\u05D1\u05BC\u05B7', '\uFB31\u05B7'])('normalizes the points of %s', (text) => {
    expect(cleanSingleLineText(text)).toBe('\u05D1\u05B7\u05BC');
  });

  it('keeps the joiner inside an emoji', () => {
    const emoji = '\u{1F469}\u200D\u{1F680}';

    expect(cleanSingleLineText(emoji)).toBe(emoji);
  });
});

describe('cleanMultilineText', () => {
  it('keeps lines and one empty line between paragraphs', () => {
    expect(cleanMultilineText('\n א  ב \r\nג\n \n\n\u200Fד\n')).toBe('א ב\nג\n\nד');
  });
});
