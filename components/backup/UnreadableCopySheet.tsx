import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { CardList } from '@/components/ui/CardList';
import { Share2, Trash } from '@/components/ui/icons';
import { DeleteDialog } from '@/components/ui/overlay/DeleteDialog';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { useSharing } from '@/src/hooks/useSharing';

interface UnreadableCopySheetProps {
  rawText: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function UnreadableCopySheet({ rawText, onDelete, onClose }: UnreadableCopySheetProps): ReactNode {
  const { t } = useTranslation();
  const { shareRawData } = useSharing();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (isConfirmingDelete) {
    return (
      <DeleteDialog
        title={t('recovery.deleteCopyTitle')}
        body={t('recovery.deleteCopyBody')}
        onConfirm={onDelete}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('recovery.copyTitle')} onClose={onClose}>
      {rawText !== '' && <Text color="textMuted">{t('recovery.copyBody')}</Text>}
      <CardList>
        {rawText !== '' && (
          <ActionRow icon={Share2} title={t('recovery.shareRaw')} onPress={() => shareRawData(rawText)} />
        )}
        <ActionRow
          icon={Trash}
          title={t('recovery.deleteCopy')}
          color="notMet"
          hasChevron={false}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </CardList>
    </Sheet>
  );
}
