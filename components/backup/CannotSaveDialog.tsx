import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderX } from '@/components/ui/icons';
import { Dialog } from '@/components/ui/overlay/Dialog';
import type { Exporter } from '@/src/hooks/useExport';

export function CannotSaveDialog({ exporter }: { exporter: Exporter }): ReactNode {
  const { t } = useTranslation();
  if (!exporter.isDirectoryUnwritable) return null;
  return (
    <Dialog
      isError
      icon={FolderX}
      title={t('backup.cannotSaveTitle')}
      body={t('backup.cannotSaveBody')}
      confirmLabel={t('backup.shareFile')}
      onConfirm={() => exporter.exportFile('share')}
      onClose={exporter.dismissWriteError}
    />
  );
}
