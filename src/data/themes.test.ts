import { getGlowColor, getTintColor, mixColors, parseChannels } from '@/src/utils/format/color';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';
import { createDocument } from '@/tests/support/factories';

import { createI18n } from './locales/createI18n';
import { THEME_NAMES } from './schemas/settings';
import { BANNER_TINT_WEIGHT, createTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_COLOR_NAMES = ['met', 'notMet', 'unknown'] as const;
const TEXT_COLOR_NAMES = ['text', 'textMuted', 'accent', ...STATUS_COLOR_NAMES] as const;

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(color) {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns each of `colorNames` whose contrast with `background` is too low, with its ratio. */
function findLowContrast(colors, colorNames, background) {
  return colorNames
    .map((colorName) => ({ colorName, ratio: getContrastRatio(colors[colorName], background) }))
    .filter(({ ratio }) => ratio < MIN_TEXT_CONTRAST);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])('measures the contrast of %s on white as %d', (color, expected) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each(THEME_NAMES)('%s theme', (themeName) => {
  describe.each(['dark', 'light'] as const)('%s', (scheme) => {
    const theme = createTheme(themeName, scheme);
    const { colors } = theme;

    it.each([
      ['the background', colors.background],
      ['a card', colors.surface],
      ['a raised surface', colors.surfaceRaised],
      ['the screen glow', getGlowColor(theme)],
    ])('keeps every text colour at 4.5:1 on %s', (_surfaceName, background) => {
      expect(findLowContrast(colors, TEXT_COLOR_NAMES, background)).toEqual([]);
    });

    it.each(['accent', ...STATUS_COLOR_NAMES] as const)(
      'keeps %s at 4.5:1 on its own tint in a badge or segment',
      (colorName) => {
        expect(findLowContrast(colors, [colorName], getTintColor(colors[colorName], theme))).toEqual([]);
      },
    );

    it.each(STATUS_COLOR_NAMES)('keeps text at 4.5:1 on the %s verdict banner', (colorName) => {
      const background = mixColors(colors[colorName], colors.surface, BANNER_TINT_WEIGHT);

      expect(findLowContrast(colors, ['text'], background)).toEqual([]);
    });

    it('keeps the label of a primary button at 4.5:1', () => {
      expect(findLowContrast(colors, ['onAccent'], colors.accent)).toEqual([]);
    });

    it.each(['backgroundStart', 'backgroundEnd'] as const)('keeps widget text at 4.5:1 on %s', (stopName) => {
      const document = createDocument({ settings: { theme: themeName, appearance: scheme } });
      const widgetColors = createWidgetSnapshot(document, createI18n('en').t).colors[scheme];

      expect(findLowContrast(widgetColors, ['text', 'textMuted', 'accent'], widgetColors[stopName])).toEqual(
        [],
      );
    });
  });
});
