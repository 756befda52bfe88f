import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type ColorName, typography } from '@/src/data/themes';

/** Inter's contextual alternates would draw "5800x3d" as "5800×3d". */
export const FONT_VARIANT: TextStyle['fontVariant'] = ['no-contextual'];

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[styles.base, styles[variant], align && styles[align], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0, fontVariant: FONT_VARIANT },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
