import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/src/data/themes';

import { Row } from './layout';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row role="tablist" aria-label={label} wrap style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.accent : 'transparent' }]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { columnGap: spacing.xl, paddingHorizontal: 6, marginTop: -spacing.sm },
  tab: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 2 },
});
