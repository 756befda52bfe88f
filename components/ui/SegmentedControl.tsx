import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing } from '@/src/data/themes';
import { useWindowSize } from '@/src/hooks/useWindowSize';
import { getTintColor } from '@/src/utils/format/color';

import { Card } from './Card';
import { Column } from './layout';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** How far a segment may fall below an equal share of the width. */
const WIDTH_TOLERANCE_PERCENT = 8;

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  /** `tab` switches the content below; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>): ReactNode {
  const theme = useTheme();
  const { hasLargeText } = useWindowSize();
  const selectedStyle = { backgroundColor: getTintColor(theme.colors.accent, theme) };
  // Segments are equal while their labels fit; a longer label widens its segment, then wraps the row.
  const columnCount = Math.min(options.length, hasLargeText ? 2 : Infinity);
  const minWidth = `${100 / columnCount - WIDTH_TOLERANCE_PERCENT}%` as const;
  return (
    <Card role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}
          >
            <Column justify="center" style={[styles.indicator, isSelected && selectedStyle]}>
              <Text variant="label" color={isSelected ? 'accent' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: CONTROL_HEIGHT,
    alignContent: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  indicator: { flexGrow: 1, padding: spacing.xs, borderRadius: radius.chip },
});
