import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportErrorDialog } from '@/components/backup/ImportErrorDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ClipboardPaste, Plus } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { useImportPicker } from '@/src/hooks/useImportPicker';
import { useWindowSize } from '@/src/hooks/useWindowSize';

import { HomeTopBar } from './HomeTopBar';
import { RestoredDraftNotices } from './RestoredDraftNotices';
import { RigIllustration } from '../art/RigIllustration';

export function EmptyHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowSize();
  const importPicker = useImportPicker();
  return (
    <Screen
      header={<HomeTopBar />}
      footer={
        <>
          <Button icon={Plus} label={t('home.addFirstRig')} onPress={() => router.navigate('/rigs/new')} />
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('report.open')}
            onPress={() => router.navigate('/rigs/system-report')}
          />
          <Button variant="link" label={t('home.restoreBackup')} onPress={importPicker.pickFile} />
        </>
      }
      overlay={<ImportErrorDialog picker={importPicker} />}
    >
      <ScreenScroll>
        <RestoredDraftNotices />
        <EmptyState title={t('home.emptyTitle')} titleVariant="display" body={t('home.emptyBody')}>
          <RigIllustration height={isShort ? 150 : 260} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
