import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, FieldBox } from '@/components/ui/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Minus, Plus } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/src/data/schemas/limits';
import type { ComponentForm } from '@/src/hooks/useComponentForm';

export function QuantityField({ form }: { form: ComponentForm }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'quantity' }).field;
  return (
    <Field label={t('componentForm.quantity')}>
      <FieldBox style={styles.box}>
        <IconButton
          isPlain
          icon={Minus}
          label={t('componentForm.decrease')}
          disabled={value <= 1}
          onPress={() => void onChange(value - 1)}
        />
        <Text variant="bodyStrong" accessibilityLiveRegion="polite">
          {value}
        </Text>
        <IconButton
          isPlain
          icon={Plus}
          label={t('componentForm.increase')}
          disabled={value >= LIMITS.quantity}
          onPress={() => void onChange(value + 1)}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { justifyContent: 'space-between' } });
