import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/form/FormScroll';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Trash } from '@/components/ui/icons';
import { DiscardDialog } from '@/components/ui/overlay/DiscardDialog';
import { Screen } from '@/components/ui/screen/Screen';
import { TopBar } from '@/components/ui/screen/TopBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type RequirementProfile, TIER_NAMES } from '@/src/data/schemas/profile';
import { useProfileAutofill } from '@/src/hooks/useProfileAutofill';
import { useProfileEditor } from '@/src/hooks/useProfileEditor';

import { DeleteProfileDialog } from '../DeleteProfileDialog';
import { AutofillCard } from './AutofillCard';
import { TierFields } from './TierFields';
import { TitleField } from './TitleField';

/** Edits `savedProfile`, or creates a profile without one. */
export function ProfileEditor({ savedProfile }: { savedProfile?: RequirementProfile }): ReactNode {
  const { t } = useTranslation();
  const { form, tierName, setTierName, guard, submit } = useProfileEditor(savedProfile);
  const autofill = useProfileAutofill(form, setTierName);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const header = (
    <TopBar exit="close" title={t(savedProfile ? 'profileEditor.editTitle' : 'profileEditor.newTitle')}>
      <Button isCompact label={t('common.save')} onPress={submit} />
    </TopBar>
  );
  const overlay = (
    <>
      {guard.prompt && <DiscardDialog {...guard.prompt} />}
      {savedProfile && isConfirmingDelete && (
        <DeleteProfileDialog
          profile={savedProfile}
          onDeleted={() => guard.exitScreen('/profiles')}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} overlay={overlay}>
      <FormScroll>
        <AutofillCard autofill={autofill} />
        <TitleField control={form.control} onPickGame={autofill.fillFromKnownGame} />
        <SegmentedControl
          label={t('profileEditor.tierLabel')}
          options={TIER_NAMES.map((value) => ({ value, label: t(`tier.${value}`) }))}
          value={tierName}
          onChange={setTierName}
        />
        <TierFields key={tierName} control={form.control} tierName={tierName} />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('common.notes')}
          placeholder={t('common.optional')}
          multiline
          autoCorrect
        />
        {savedProfile && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('profileEditor.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormScroll>
    </Screen>
  );
}
