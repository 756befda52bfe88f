import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { CONTROL_HEIGHT, spacing } from '@/src/data/themes';

import { createThemedStyles } from '../createThemedStyles';
import { IconButton } from '../IconButton';
import { CircleX } from '../icons';
import { FONT_VARIANT, Text } from '../Text';
import { Field, FieldBox } from './Field';
import { useFieldGroup } from './FieldGroup';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Omit<InputProps, 'children'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  unit?: string;
  isClearable?: boolean;
  /** Identifies the field in its `FieldGroup`. */
  fieldId?: string;
}

export function TextField({
  label,
  error,
  unit,
  isClearable,
  fieldId,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { isInSheet, activeFieldId, setActiveFieldId } = useFieldGroup();
  const generatedId = useId();
  const id = fieldId ?? generatedId;
  const isActive = activeFieldId === id;
  const borderColor = isActive ? 'accent' : undefined;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;

  return (
    <Field label={label} error={error}>
      <FieldBox borderColor={error ? 'notMet' : borderColor}>
        <Input
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setActiveFieldId(id);
            onFocus?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {unit ? (
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {isClearable && isActive && inputProps.value !== '' && (
          <IconButton
            isPlain
            icon={CircleX}
            label={t('common.clear', { field: label })}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    minWidth: 0,
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    // A long paste scrolls inside the field instead of pushing the form off screen.
    maxHeight: 4 * CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    fontVariant: FONT_VARIANT,
  },
  unit: { flexShrink: 0, paddingRight: 14 },
}));
