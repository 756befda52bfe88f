import { shortenChipName } from './shortenChipName';

it.each([
  ['GeForce RTX 3070', 'RTX 3070'],
  ['GeForce GTX 1060 6GB', 'GTX 1060 6GB'],
  ['GeForce 8800 GT', '8800 GT'],
  ['Radeon RX 6700 XT', 'RX 6700 XT'],
  ['Radeon R9 290', 'R9 290'],
  ['Radeon HD 7970', 'HD 7970'],
])('shortens "%s" to "%s"', (name, expectedName) => {
  expect(shortenChipName(name)).toBe(expectedName);
});

it.each(['GeForce 210', 'Radeon 780M', 'Radeon Graphics', 'Arc A750', 'MSI GeForce RTX 3070'])(
  'leaves "%s" unchanged',
  (name) => {
    expect(shortenChipName(name)).toBe(name);
  },
);
