import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import type { SelectionProps } from '../selection';
import { Touchable } from '../Touchable';

interface SelectProps<Value> extends SelectionProps<Value> {
  renderValue: (selectedLabel: string) => ReactNode;
}

/** Opens the platform's picker from the rendered value: a wheel beneath it on iOS, a dropdown over it on Android. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderValue,
}: SelectProps<Value>): ReactNode {
  const { colors } = useTheme();
  const pickerRef = useRef<Picker<Value>>(null);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  // The dropdown is invisible until pressed, so it need not delay the first paint.
  const hasDropdown = useDeferredValue(!isWheel, false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  function handlePress(): void {
    Keyboard.dismiss();
    if (isWheel) setIsWheelOpen(!isWheelOpen);
    else pickerRef.current?.focus();
  }

  return (
    <View>
      <Touchable aria-label={`${label}: ${selectedLabel}`} aria-expanded={isWheelOpen} onPress={handlePress}>
        {renderValue(selectedLabel)}
      </Touchable>
      {(isWheelOpen || hasDropdown) && (
        <Picker
          ref={pickerRef}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          itemStyle={{ color: colors.text }}
          style={!isWheel && styles.dropdownAnchor}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              {...option}
              style={{ color: colors.text, backgroundColor: colors.surfaceRaised }}
            />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dropdownAnchor: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
