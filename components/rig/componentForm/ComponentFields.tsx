import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form/FormTextField';
import { SelectField } from '@/components/ui/form/SelectField';
import { Grid } from '@/components/ui/layout';
import { COMPONENT_TYPES } from '@/src/data/schemas/component';
import type { ComponentForm } from '@/src/hooks/useComponentForm';

import { COMPONENT_ICONS } from '../componentIcons';
import { ManufacturerField, NameField } from './NameFields';
import { QuantityField } from './QuantityField';
import { TypeSpecificFields } from './TypeSpecificFields';

export function ComponentFields({ form }: { form: ComponentForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { value: type, onChange: changeType } = useController({ control, name: 'type' }).field;
  return (
    <>
      <SelectField
        icon={COMPONENT_ICONS[type]}
        label={t('componentForm.type')}
        options={COMPONENT_TYPES.map((value) => ({ value, label: t(`componentType.${value}`) }))}
        value={type}
        onChange={changeType}
      />
      <NameField form={form} type={type} />
      <Grid>
        <ManufacturerField form={form} type={type} />
        <QuantityField form={form} />
      </Grid>
      <TypeSpecificFields key={type} form={form} type={type} />
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.optional')}
        multiline
        autoCorrect
      />
    </>
  );
}
