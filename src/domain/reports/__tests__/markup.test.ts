import { markup } from '../markup';

describe('markup', () => {
  test('escapes interpolated text', () => {
    expect(markup`<p>${`<b a="1">&'`}</p>`.source).toBe(
      '<p>&#60;b a=&#34;1&#34;&#62;&#38;&#39;</p>',
    );
  });

  test('embeds nested markup without escaping it again', () => {
    const items = ['<', 0].map((value) => markup`<li>${value}</li>`);
    expect(markup`<ul>${items}${null}</ul>`.source).toBe('<ul><li>&#60;</li><li>0</li></ul>');
  });
});
