import { createFileName } from './createFileName';

const date = new Date(2027, 0, 8, 7, 2, 5);

it('ends with the zero-padded local time and the extension', () => {
  expect(createFileName('', date, 'png')).toBe('rigfolio-2027-01-08-070205.png');
});

it.each([
  ['Desk PC', 'rigfolio-Desk-PC'],
  ['../../rig', 'rigfolio-rig'],
  ['AM4\\AM5: "old"?', 'rigfolio-AM4-AM5-old'],
  ['Büro 自作PC', 'rigfolio-Büro-自作PC'],
  ['🖥️', 'rigfolio'],
])('keeps only the letters and digits of %j', (label, expectedPrefix) => {
  expect(createFileName(label, date, 'json')).toBe(`${expectedPrefix}-2027-01-08-070205.json`);
});
