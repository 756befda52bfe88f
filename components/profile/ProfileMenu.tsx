import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { CardList } from '@/components/ui/CardList';
import { Pencil, Trash } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { RequirementProfile } from '@/src/data/schemas/profile';

import { DeleteProfileDialog } from './DeleteProfileDialog';

export function ProfileMenu({
  profile,
  onClose,
}: {
  profile: RequirementProfile;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (isConfirmingDelete)
    return <DeleteProfileDialog profile={profile} onDeleted={onClose} onClose={onClose} />;

  function handleEdit(): void {
    onClose();
    router.navigate(`/profiles/${profile.id}/edit`);
  }

  return (
    <Sheet title={profile.title} onClose={onClose}>
      <CardList>
        <ActionRow icon={Pencil} title={t('common.edit')} onPress={handleEdit} />
        <ActionRow
          icon={Trash}
          title={t('common.delete')}
          color="notMet"
          hasChevron={false}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </CardList>
    </Sheet>
  );
}
