import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui/Button';
import { FileUp, LifeBuoy, RefreshCw, RotateCcw, Share2 } from '@/components/ui/icons';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { useAppDispatch } from '@/context/store/hooks';
import { resetUnreadableDocument } from '@/context/store/thunks/documentThunks';
import { loadAppData } from '@/context/store/thunks/loadAppData';
import type { LoadFailure } from '@/src/data/storage/documentStorage';
import { showToast } from '@/src/hooks/feedback';
import { useImportPicker } from '@/src/hooks/useImportPicker';
import { useSave } from '@/src/hooks/useSave';
import { useSharing } from '@/src/hooks/useSharing';

import { ImportErrorDialog } from './ImportErrorDialog';

export function RecoveryScreen({ failure }: { failure: LoadFailure }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const { shareRawData } = useSharing();
  const importPicker = useImportPicker();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const hasRawText = failure.status !== 'read_failed';

  async function handleRetry(): Promise<void> {
    if (!(await dispatch(loadAppData()))) showToast('error', t('recovery.stillFailing'));
  }

  const overlay = isConfirmingReset ? (
    <Dialog
      isDestructive
      icon={RotateCcw}
      title={t('recovery.startOverTitle')}
      body={t(hasRawText ? 'recovery.startOverBody' : 'recovery.startOverWithoutCopy')}
      confirmLabel={t('recovery.startOver')}
      onConfirm={() => save(resetUnreadableDocument())}
      onClose={() => setIsConfirmingReset(false)}
    />
  ) : (
    <ImportErrorDialog picker={importPicker} />
  );

  return (
    <MessageScreen
      icon={LifeBuoy}
      title={t('recovery.title')}
      body={t(`recovery.body.${failure.status}`)}
      overlay={overlay}
    >
      <Button icon={RefreshCw} label={t('common.retry')} onPress={handleRetry} />
      {hasRawText && (
        <Button
          variant="secondary"
          icon={Share2}
          label={t('recovery.shareRaw')}
          onPress={() => shareRawData(failure.rawText)}
        />
      )}
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('home.restoreBackup')}
        onPress={importPicker.pickFile}
      />
      <Button variant="link" label={t('recovery.startOver')} onPress={() => setIsConfirmingReset(true)} />
    </MessageScreen>
  );
}
