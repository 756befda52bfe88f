import { createSpecIconSvg } from '@/components/widget/android/specIcons';
import { WIDGET_FONT_PATHS } from '@/plugins/widgetOptions';
import type { WidgetSpec } from '@/src/data/schemas/widgetSnapshot';
import { radius } from '@/src/data/themes';
import { typography } from '@/src/data/typography';
import { getGlowColor } from '@/src/utils/format/color';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createLitFanSvg, DEFAULT_THEME } from './appIcons';
import type { ImageSpec } from './imageSpec';

const PIXEL_RATIO = 3;
const HEIGHT_DP = 160;

/** One image serves every language, so it holds only model names and abbreviations. */
const SAMPLE_SPECS: WidgetSpec[] = [
  { type: 'cpu', label: 'CPU', value: 'Ryzen 5 7600X', shortValue: 'Ryzen 5 7600X' },
  { type: 'gpu', label: 'GPU', value: 'GeForce RTX 4070', shortValue: 'RTX 4070' },
  { type: 'ram', label: 'RAM', value: '32 GB', shortValue: '32 GB' },
  { type: 'monitor', label: 'Monitor', value: 'M27Q · 170 Hz', shortValue: 'M27Q' },
];

function createFontFaces(): string {
  return WIDGET_FONT_PATHS.map((fontPath) => {
    const source = `url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')})`;
    return `@font-face { font-family: ${path.parse(fontPath).name}; src: ${source} }`;
  }).join('');
}

function createStyleSheet(columnCount: number): string {
  const { colors } = DEFAULT_THEME;
  return `${createFontFaces()}
    main {
      zoom: ${PIXEL_RATIO}; box-sizing: border-box; height: ${HEIGHT_DP}px; padding: 14px;
      display: grid; grid: auto / repeat(${columnCount}, 1fr); grid-auto-rows: 1fr; column-gap: 8px;
      border-radius: ${radius.card}px; color: ${colors.text}; font: 12px ${typography.body.fontFamily};
      background: linear-gradient(to bottom right, ${getGlowColor(DEFAULT_THEME)}, ${colors.background});
    }
    header {
      grid-column: 1 / -1; display: flex; align-items: center; justify-content: space-between;
      margin-bottom: 4px; font: 17px ${typography.title.fontFamily};
    }
    header svg { width: 36px; margin: -6px }
    section { display: flex; align-items: center; gap: 8px; line-height: 17px }
    section svg { width: 17px; height: 17px }
    small { display: block; font-size: 12px; color: ${colors.textMuted} }
    span { font: 13px ${typography.bodyStrong.fontFamily} }`;
}

function createPreviewSpec(size: 'small' | 'medium', widthDp: number): ImageSpec {
  const sections = SAMPLE_SPECS.map(({ type, label, value, shortValue }) => {
    const text = size === 'small' ? shortValue : `<small>${label}</small><span>${value}</span>`;
    return `<section>${createSpecIconSvg(type, DEFAULT_THEME.colors.accent)}<div>${text}</div></section>`;
  });
  return {
    path: `widget/preview-${size}.png`,
    html: `<style>${createStyleSheet(size === 'small' ? 1 : 2)}</style>
      <main><header>Rigfolio${createLitFanSvg(16)}</header>${sections.join('')}</main>`,
    width: widthDp * PIXEL_RATIO,
    height: HEIGHT_DP * PIXEL_RATIO,
  };
}

/** Returns the images for Android's widget picker. The iOS picker draws the widget itself. */
export function createWidgetPreviewSpecs(): ImageSpec[] {
  return [createPreviewSpec('small', 160), createPreviewSpec('medium', 340)];
}
