import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

import { Icon } from '../Icon';
import { ChevronDown, type IconData } from '../icons';
import type { SelectionProps } from '../selection';
import { Text } from '../Text';
import { Field, FieldBox } from './Field';
import { Select } from './Select';

export function SelectField<Value extends string>({
  icon,
  ...selectProps
}: SelectionProps<Value> & { icon?: IconData }): ReactNode {
  return (
    <Field label={selectProps.label}>
      <Select
        {...selectProps}
        renderValue={(selectedLabel) => (
          <FieldBox style={styles.box}>
            {icon && <Icon icon={icon} color="accent" />}
            <Text style={styles.value}>{selectedLabel}</Text>
            <Icon icon={ChevronDown} />
          </FieldBox>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
