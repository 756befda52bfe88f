import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { MAX_BAR_FONT_SCALE, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/data/themes';
import { type Action, usePendingAction } from '@/src/hooks/usePendingAction';
import { useWindowSize } from '@/src/hooks/useWindowSize';

import { Icon } from './Icon';
import type { IconData } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  destructive: { background: 'surfaceRaised', content: 'notMet' },
  link: { background: null, content: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  icon?: IconData;
  /** For use in a top bar. */
  isCompact?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  disabled,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isPending, run } = usePendingAction(onPress);
  const { background, content } = VARIANTS[disabled && variant === 'primary' ? 'secondary' : variant];
  // Large text wraps, and a wrapped label pushes the icon to the edge.
  const hasIcon = !useWindowSize().hasLargeText && icon !== undefined;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={run}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.link,
        background === 'surfaceRaised' && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      {isPending ? <Spinner color={content} /> : hasIcon && <Icon icon={icon} color={content} />}
      <Text
        variant="bodyStrong"
        color={content}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg },
  link: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.xs },
});
