import { getTypography } from './typography';

it("uses the app's fonts for a language that they cover", () => {
  expect(getTypography('uk').title.fontFamily).toBe('Geologica_600SemiBold');
});

it.each([
  ['title', { fontWeight: '600', fontSize: 20, lineHeight: 26 }],
  ['body', { fontWeight: '400', fontSize: 15, lineHeight: 22 }],
])('draws the Japanese %s in the system font, at the same weight and size', (variant, expectedStyle) => {
  expect(getTypography('ja')[variant]).toEqual(expectedStyle);
});
