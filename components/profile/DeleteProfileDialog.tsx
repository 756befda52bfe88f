import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/ui/overlay/DeleteDialog';
import { deleteProfile } from '@/context/store/thunks/documentThunks';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import { useSave } from '@/src/hooks/useSave';

interface DeleteProfileDialogProps {
  profile: RequirementProfile;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteProfileDialog({ profile, onDeleted, onClose }: DeleteProfileDialogProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();

  async function handleConfirm(): Promise<void> {
    if (await save(deleteProfile(profile.id))) onDeleted();
  }

  return (
    <DeleteDialog
      title={t('profiles.deleteTitle', { name: profile.title })}
      body={t('profiles.deleteBody')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
