import { GLOW_WEIGHTS, type HexColor, type Theme, TINT_WEIGHT } from '@/src/data/themes';

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns the red, green and blue channels (0–255) of a `#RRGGBB` colour. */
export function parseChannels(color: HexColor): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

export function applyOpacity(color: HexColor, opacity: number): HexColor {
  return `${color}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque colour of `foreground` drawn at opacity `weight` over `background`. */
export function mixColors(foreground: HexColor, background: HexColor, weight: number): HexColor {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map(
    (channel, index) => channel * weight + (backgroundChannels[index] ?? 0) * (1 - weight),
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Returns the colour at the top of a screen or widget, which fades to the background. */
export function getGlowColor({ gradient, colors, scheme }: Theme): HexColor {
  return mixColors(gradient[0], colors.background, GLOW_WEIGHTS[scheme]);
}

/** Returns the background of a badge or selected segment whose text is `color`. */
export function getTintColor(color: HexColor, { colors }: Theme): HexColor {
  return mixColors(color, colors.surface, TINT_WEIGHT);
}
