import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SuggestionField } from '@/components/ui/form/SuggestionField';
import { type CatalogEntry, isChipType } from '@/src/data/catalog/types';
import type { ComponentType } from '@/src/data/schemas/component';
import type { ComponentForm } from '@/src/hooks/useComponentForm';
import { fillForm } from '@/src/hooks/useSchemaForm';
import { useTextField } from '@/src/hooks/useTextField';
import { searchManufacturers } from '@/src/utils/catalog/search/searchManufacturers';
import { getSuggestedValues } from '@/src/utils/forms/componentForm';

import { CatalogField } from '../CatalogField';
import { ChipRecognition } from './ChipRecognition';

interface FieldProps {
  form: ComponentForm;
  type: ComponentType;
}

export function NameField({ form, type }: FieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const binding = useTextField({ control: form.control, name: 'name' });
  const manufacturer = useWatch({ control: form.control, name: 'manufacturer' });
  const handlePick = (entry: CatalogEntry): void => fillForm(form, getSuggestedValues(entry, i18n.language));
  // The typed manufacturer may be the board partner, which the catalog does not know.
  const handleVariantPick = (variant: CatalogEntry): void =>
    handlePick({ ...variant, manufacturer: manufacturer.trim() || variant.manufacturer });
  return (
    <CatalogField
      {...binding}
      type={type}
      label={t('componentForm.name')}
      placeholder={t('componentForm.namePlaceholder')}
      onPick={handlePick}
    >
      {isChipType(type) && (
        <ChipRecognition
          type={type}
          name={binding.value}
          manufacturer={manufacturer}
          onPick={handleVariantPick}
        />
      )}
    </CatalogField>
  );
}

export function ManufacturerField({ form, type }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const binding = useTextField({ control: form.control, name: 'manufacturer' });
  return (
    <SuggestionField
      {...binding}
      label={t('componentForm.manufacturer')}
      placeholder={t('common.optional')}
      isClearable={false}
      search={(query) => searchManufacturers(type, query).map((name) => ({ name }))}
      onPick={({ name }) => binding.onChangeText(name)}
    />
  );
}
