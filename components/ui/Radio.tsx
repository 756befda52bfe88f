import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

import { Icon } from './Icon';
import { Circle, CircleDot } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  disabled?: boolean;
}

export function Radio({ label, isSelected, onSelect, disabled }: RadioProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={styles.row}
    >
      <Icon icon={isSelected ? CircleDot : Circle} color={isSelected ? 'accent' : 'textMuted'} size={22} />
      <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
});
