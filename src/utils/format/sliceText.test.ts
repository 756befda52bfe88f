import { sliceText } from './sliceText';

describe('sliceText', () => {
  it.each([
    ['abc', 5, 'abc'],
    ['abc', 2, 'ab'],
    ['a🎮b', 2, 'a'],
    ['a🎮b', 3, 'a🎮'],
  ])('limits "%s" to %d code units as "%s"', (text, maxLength, expected) => {
    expect(sliceText(text, maxLength)).toBe(expected);
  });
});
