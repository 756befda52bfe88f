import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radius, spacing } from '@/src/data/themes';

import { Card } from './Card';
import { InlineIcon } from './Icon';
import type { IconData } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconData;
  iconColor?: ColorName;
}

export function Chip({ label, icon, iconColor = 'accent' }: ChipProps): ReactNode {
  return (
    <Card style={styles.chip}>
      {icon && <InlineIcon icon={icon} color={iconColor} size={16} />}
      <Text variant="captionStrong">{label}</Text>
    </Card>
  );
}

interface ChipButtonProps extends ChipProps {
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ChipButton({ accessibilityLabel, onPress, ...chipProps }: ChipButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Chip {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
  button: { flexDirection: 'row', flexShrink: 1 },
});
