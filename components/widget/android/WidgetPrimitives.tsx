'use no memo';

import type { JSX, ReactNode } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetColors, WidgetSpec } from '@/src/data/schemas/widgetSnapshot';
import { typography } from '@/src/data/typography';

import { createSpecIconSvg } from './specIcons';

/** Passed as a prop, because widget components cannot read a context. */
export interface WidgetTheme {
  colors: WidgetColors;
  /** Multiplier of text and icon sizes. */
  scale: number;
  /** Lines available to each spec's value. */
  valueLineCount: 1 | 2;
}

/** Each `fontFamily` is the base name of a file in the config plugin's `fonts`. */
const TEXT_PRESETS = {
  title: { fontFamily: typography.title.fontFamily, fontWeight: '600', fontSize: 17, color: 'text' },
  body: { fontFamily: typography.body.fontFamily, fontWeight: '400', fontSize: 12, color: 'text' },
  strong: { fontFamily: typography.bodyStrong.fontFamily, fontWeight: '600', fontSize: 13, color: 'text' },
  label: { fontFamily: typography.body.fontFamily, fontWeight: '400', fontSize: 12, color: 'textMuted' },
} as const;

const ICON_SIZE_DP = 17;

interface WidgetTextProps {
  text: string;
  preset: keyof typeof TEXT_PRESETS;
  theme: WidgetTheme;
  maxLines?: number;
  textAlign?: 'center';
}

export function WidgetText({ text, preset, theme, maxLines = 1, textAlign }: WidgetTextProps): JSX.Element {
  const { fontSize, color, ...font } = TEXT_PRESETS[preset];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...font, fontSize: fontSize * theme.scale, color: theme.colors[color], textAlign }}
    />
  );
}

export function SpecIcon({ type, theme }: { type: WidgetSpec['type']; theme: WidgetTheme }): JSX.Element {
  const size = Math.round(ICON_SIZE_DP * theme.scale);
  return (
    <SvgWidget svg={createSpecIconSvg(type, theme.colors.accent)} style={{ width: size, height: size }} />
  );
}

/** Takes an equal share of its row's free width. Without `width: 0`, long text would widen it. */
export function FlexColumn({ children }: { children?: ReactNode }): JSX.Element {
  return <FlexWidget style={{ flex: 1, width: 0 }}>{children}</FlexWidget>;
}
