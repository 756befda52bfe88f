import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FolderDown, Share2 } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { selectDocument } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { Rig } from '@/src/data/schemas/rig';
import type { Exporter } from '@/src/hooks/useExport';
import { formatExportContents } from '@/src/utils/format/formatExportContents';

/** Says what the file will hold, `rig` alone or everything, and offers both destinations. */
export function ExportActions({
  rig,
  exporter: { exportFile, activeMethod },
}: {
  rig: Rig | undefined;
  exporter: Exporter;
}): ReactNode {
  const { t } = useTranslation();
  const document = useAppSelector(selectDocument);
  return (
    <>
      <Text variant="caption" color="textMuted">
        {formatExportContents(document, rig, t)}
      </Text>
      <Button
        icon={FolderDown}
        label={t('backup.saveToFolder')}
        disabled={activeMethod === 'share'}
        onPress={() => exportFile('directory')}
      />
      <Button
        variant="secondary"
        icon={Share2}
        label={t('backup.shareFile')}
        disabled={activeMethod === 'directory'}
        onPress={() => exportFile('share')}
      />
    </>
  );
}
