import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/src/data/themes';

import { Icon } from './Icon';
import { Check } from './icons';
import { Column } from './layout';
import { Touchable } from './Touchable';

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
  style?: ViewStyle;
}

/** A row whose `children` are the label, followed by the box. */
export function Checkbox({
  isChecked,
  onChange,
  disabled,
  style,
  children,
}: PropsWithChildren<CheckboxProps>): ReactNode {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: disabled ? colors.border : colors.textMuted };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <Column fill>{children}</Column>
      <Column align="center" justify="center" style={[styles.box, boxColors]}>
        {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A disabled row dims only its box, because its label often says why it is disabled.
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14, opacity: 1 },
  box: { width: spacing.xxl, height: spacing.xxl, borderRadius: spacing.sm, borderWidth: 1 },
});
