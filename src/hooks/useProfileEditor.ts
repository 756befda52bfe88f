import { useState } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '@/context/store/thunks/documentThunks';
import { createId } from '@/src/data/createId';
import {
  EMPTY_PROFILE_FIELDS,
  type RequirementProfile,
  TIER_FIELD_NAMES,
  TIER_NAMES,
  type TierName,
} from '@/src/data/schemas/profile';
import { getTier } from '@/src/utils/comparison/compareProfile';
import {
  createTierFormValues,
  type ProfileFields,
  profileFormSchema,
  type ProfileFormValues,
} from '@/src/utils/forms/profileForm';

import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';
import { useSave } from './useSave';
import { useSchemaForm } from './useSchemaForm';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFields>;

interface ProfileEditor {
  form: ProfileForm;
  tierName: TierName;
  setTierName: (tierName: TierName) => void;
  guard: DiscardGuard;
  submit: () => Promise<unknown>;
}

export function useProfileEditor(savedProfile: RequirementProfile | undefined): ProfileEditor {
  const { i18n } = useTranslation();
  const save = useSave();
  const [profile] = useState(() => savedProfile ?? { id: createId(), ...EMPTY_PROFILE_FIELDS });
  const [tierName, setTierName] = useState<TierName>('minimum');
  const form = useSchemaForm(profileFormSchema, {
    title: profile.title,
    ...createTierFormValues(
      { minimum: getTier(profile, 'minimum'), recommended: getTier(profile, 'recommended') },
      i18n.language,
    ),
    notes: profile.notes,
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function saveFields(fields: ProfileFields): Promise<void> {
    const isSaved = await save(saveProfile({ id: profile.id, ...fields }));
    if (isSaved) guard.exitScreen(savedProfile ? undefined : `/profiles/${profile.id}`);
  }

  function showInvalidTier(errors: FieldErrors<ProfileFormValues>): void {
    const hasError = (name: TierName): boolean =>
      Object.values(TIER_FIELD_NAMES[name]).some((fieldName) => errors[fieldName]);
    setTierName(TIER_NAMES.find(hasError) ?? tierName);
  }

  return { form, tierName, setTierName, guard, submit: form.handleSubmit(saveFields, showInvalidTier) };
}
