import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type ColorName, typography } from '@/src/data/themes';

export const BASE_TEXT_STYLE: TextStyle = {
  flexShrink: 1,
  minWidth: 0,
  // Inter's contextual alternates would draw "5800x3d" as "5800×3d".
  fontVariant: ['no-contextual'],
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[BASE_TEXT_STYLE, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
