import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/form/Field';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Hint } from '@/components/ui/Hint';
import { Column, Grid } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ComponentType } from '@/src/data/schemas/component';
import type { ComponentForm } from '@/src/hooks/useComponentForm';
import { formatGb } from '@/src/utils/format/formatValues';
import { CAPACITY_UNITS } from '@/src/utils/forms/componentForm';
import { parseNumberInput } from '@/src/utils/forms/numberInput';

import { COMPONENT_ICONS } from '../componentIcons';

type FieldsProps = Pick<ComponentForm, 'control'>;

function RamFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const [quantity, capacityText] = useWatch({ control, name: ['quantity', 'capacityGb'] });
  const capacityGb = parseNumberInput(capacityText);
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="capacityGb"
        label={t('componentForm.moduleCapacity')}
        unit={t('unit.gb')}
        inputMode="decimal"
      />
      {typeof capacityGb === 'number' && capacityGb > 0 && (
        <Hint
          icon={COMPONENT_ICONS.ram}
          text={`${quantity} × ${formatGb(capacityGb, t)} = ${formatGb(quantity * capacityGb, t)}`}
        />
      )}
    </Column>
  );
}

function StorageFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: unit, onChange: changeUnit } = useController({
    control,
    name: 'capacityUnit',
    rules: { deps: 'capacityGb' },
  }).field;
  return (
    <Grid>
      <FormTextField
        control={control}
        name="capacityGb"
        label={t('componentForm.capacity')}
        inputMode="decimal"
      />
      <Field label={t('componentForm.capacityUnit')}>
        <SegmentedControl
          role="radio"
          label={t('componentForm.capacityUnit')}
          options={CAPACITY_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
          value={unit}
          onChange={changeUnit}
        />
      </Field>
    </Grid>
  );
}

export function TypeSpecificFields({
  form: { control },
  type,
}: {
  form: ComponentForm;
  type: ComponentType;
}): ReactNode {
  const { t } = useTranslation();
  switch (type) {
    case 'ram':
      return <RamFields control={control} />;
    case 'storage':
      return <StorageFields control={control} />;
    case 'psu':
      return (
        <FormTextField
          control={control}
          name="watts"
          label={t('componentForm.watts')}
          unit={t('unit.watts')}
          inputMode="numeric"
        />
      );
    case 'monitor':
      return (
        <Grid>
          <FormTextField
            control={control}
            name="sizeInch"
            label={t('componentForm.sizeInch')}
            unit={t('unit.inches')}
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="refreshHz"
            label={t('componentForm.refreshHz')}
            unit={t('unit.hertz')}
            inputMode="numeric"
          />
        </Grid>
      );
    default:
      return null;
  }
}
