import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { CardList } from '@/components/ui/CardList';
import { ImageOff, Images, Trash } from '@/components/ui/icons';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { DraftPhoto } from '@/src/hooks/useDraftPhoto';

export function PhotoPrompt({ photo }: { photo: DraftPhoto }): ReactNode {
  const { t } = useTranslation();
  if (photo.prompt === null) return null;
  if (photo.prompt === 'permission') {
    return (
      <Dialog
        icon={ImageOff}
        title={t('photo.deniedTitle')}
        body={t('photo.deniedBody')}
        confirmLabel={t('photo.openSettings')}
        closeLabel={t('photo.notNow')}
        onConfirm={photo.openSystemSettings}
        onClose={photo.closePrompt}
      />
    );
  }
  return (
    <Sheet title={t('photo.title')} onClose={photo.closePrompt}>
      <CardList>
        <ActionRow icon={Images} title={t('photo.replace')} onPress={photo.pickPhoto} />
        <ActionRow
          icon={Trash}
          title={t('photo.remove')}
          color="notMet"
          hasChevron={false}
          onPress={photo.removePhoto}
        />
      </CardList>
    </Sheet>
  );
}
