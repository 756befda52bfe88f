import { createFanMarkup } from '@/components/widget/android/rigArt';
import { DEFAULT_SETTINGS } from '@/src/data/schemas/settings';
import { createTheme } from '@/src/data/themes';

import type { ImageSpec } from './imageSpec';

export const DEFAULT_THEME = createTheme(DEFAULT_SETTINGS.theme, 'dark');

/** Returns a square SVG that spans `halfSize` units around the fan, whose radius is 10. */
function wrapFanMarkup(markup: string, halfSize: number): string {
  return `<svg viewBox="${-halfSize} ${-halfSize} ${halfSize * 2} ${halfSize * 2}">${markup}</svg>`;
}

export function createLitFanSvg(halfSize: number): string {
  const [startColor, endColor] = DEFAULT_THEME.gradient;
  const markup = `
    <linearGradient id="light" x1=".15" y1=".85" x2=".85" y2=".15">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="1.6"/></filter>
    <mask id="fan">${createFanMarkup('#FFF')}</mask>
    <circle r="10" fill="none" stroke="url(#light)" stroke-width="2.6" filter="url(#blur)" opacity=".8"/>
    <circle r="10" fill="${DEFAULT_THEME.colors.background}" opacity=".6"/>
    <circle r="11" fill="url(#light)" mask="url(#fan)"/>`;
  return wrapFanMarkup(markup, halfSize);
}

export function createAppIconSpecs(): ImageSpec[] {
  const size = { width: 1024, height: 1024 };
  // Launchers show the central 72 of an adaptive icon's 108 units, and Android's splash the central two thirds.
  const adaptiveHalfSize = 22;
  return [
    { ...size, path: 'icon.png', html: createLitFanSvg(15), background: DEFAULT_THEME.colors.background },
    { ...size, path: 'adaptive-icon.png', html: createLitFanSvg(adaptiveHalfSize) },
    { ...size, path: 'monochrome-icon.png', html: wrapFanMarkup(createFanMarkup('#FFF'), adaptiveHalfSize) },
    { ...size, path: 'splash-icon.png', html: createLitFanSvg(17) },
  ];
}
