import { collapseWhitespace, escapeBbCode, escapeMarkdown } from './escapeMarkup';

it('collapses line breaks, tabs and non-breaking spaces', () => {
  expect(collapseWhitespace('a\r\n\tb\u00A0c\u2028d')).toBe('a b c d');
});

it('keeps the no-break space that groups the digits of a number', () => {
  expect(collapseWhitespace('2\u00A0000 ГБ')).toBe('2\u00A0000 ГБ');
});

it.each([
  ['Core i5-8400 (2.8 GHz)', 'Core i5-8400 (2.8 GHz)'],
  ['*a* _b_ ~~c~~ `d` ^e', '\\*a\\* \\_b\\_ \\~\\~c\\~\\~ \\`d\\` \\^e'],
  ['a | b', 'a \\| b'],
  ['a \\| b', 'a \\\\\\| b'],
  ['![a](b)', '\\!\\[a\\](b)'],
  ['>!spoiler!< &amp;', '\\>\\!spoiler\\!\\< \\&amp;'],
  ['a\n\n# b', 'a \\# b'],
  ['https://example.com', 'https\\:\\/\\/example.com'],
  ['WWW.example.com r/pc', 'WWW\\.example.com r\\/pc'],
])('escapes %j for Markdown', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});

it.each([
  ['Core i5-8400 (2.8 GHz)', 'Core i5-8400 (2.8 GHz)'],
  ['[url=a]b[/url]', '［url=a］b［/url］'],
  ['a\n[*]b', 'a ［*］b'],
])('escapes %j for BBCode', (text, expected) => {
  expect(escapeBbCode(text)).toBe(expected);
});
