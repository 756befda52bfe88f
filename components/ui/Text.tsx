import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/src/data/themes';
import type { TextVariant } from '@/src/data/typography';

import { createThemedStyles } from './createThemedStyles';

/** Inter's contextual alternates would draw "5800x3d" as "5800×3d". */
export const FONT_VARIANT: TextStyle['fontVariant'] = ['no-contextual'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      style={[styles.base, variantStyles[variant], colorStyles[color], align && styles[align], style]}
      {...props}
    />
  );
}

const useVariantStyles = createThemedStyles(({ typography }) => typography);

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([colorName, color]) => [colorName, { color }])),
);

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, fontVariant: FONT_VARIANT },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
