import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogField } from '@/components/rig/CatalogField';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Grid } from '@/components/ui/layout';
import type { ChipType } from '@/src/data/catalog/types';
import { TIER_FIELD_NAMES, type TierName } from '@/src/data/schemas/profile';
import type { ProfileForm } from '@/src/hooks/useProfileEditor';
import { useTextField } from '@/src/hooks/useTextField';
import { splitLastAlternative } from '@/src/utils/forms/profileForm';

import { RequirementRecognition } from './RequirementRecognition';

interface TierFieldsProps {
  control: ProfileForm['control'];
  tierName: TierName;
}

/** Suggestions complete the last alternative, so "A / B" can be entered with two picks. */
function ChipRequirementField({ control, tierName, type }: TierFieldsProps & { type: ChipType }): ReactNode {
  const { t } = useTranslation();
  const binding = useTextField({ control, name: TIER_FIELD_NAMES[tierName][type] });
  const { prefix, lastAlternative } = splitLastAlternative(binding.value, t('common.or'));
  return (
    <CatalogField
      {...binding}
      multiline
      type={type}
      query={lastAlternative}
      label={t(`componentType.${type}`)}
      placeholder={t('common.optional')}
      onPick={({ name }) => binding.onChangeText(prefix + name)}
    >
      <RequirementRecognition type={type} text={binding.value} />
    </CatalogField>
  );
}

export function TierFields({ control, tierName }: TierFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fieldNames = TIER_FIELD_NAMES[tierName];
  return (
    <>
      <ChipRequirementField control={control} tierName={tierName} type="cpu" />
      <ChipRequirementField control={control} tierName={tierName} type="gpu" />
      <Grid>
        <FormTextField
          control={control}
          name={fieldNames.ramGb}
          label={t('componentType.ram')}
          unit={t('unit.gb')}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name={fieldNames.storageGb}
          label={t('profileEditor.freeStorage')}
          unit={t('unit.gb')}
          inputMode="decimal"
        />
      </Grid>
    </>
  );
}
