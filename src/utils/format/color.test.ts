import { applyOpacity, mixColors, parseChannels } from './color';

it('parses the red, green and blue channels in either case', () => {
  expect(parseChannels('#0aFF80')).toEqual([10, 255, 128]);
});

it.each([
  [0, '#10203000'],
  [0.5, '#10203080'],
  [1, '#102030ff'],
])('appends opacity %d as an alpha channel', (opacity, expected) => {
  expect(applyOpacity('#102030', opacity)).toBe(expected);
});

it.each([
  [0, '#0000ff'],
  [0.25, '#4001bf'],
  [1, '#ff0400'],
])('mixes a foreground over a background at weight %d', (weight, expected) => {
  expect(mixColors('#FF0400', '#0000FF', weight)).toBe(expected);
});
