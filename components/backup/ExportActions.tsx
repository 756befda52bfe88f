import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FolderDown, Share2 } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { selectDocument } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { StoredDocument } from '@/src/data/schemas/document';
import type { Rig } from '@/src/data/schemas/rig';
import type { Exporter } from '@/src/hooks/useExport';

function formatContents({ rigs, profiles }: StoredDocument, rig: Rig | undefined, t: TFunction): string {
  const exportedRigs = rig ? [rig] : rigs;
  const photos = t('format.photos', {
    count: exportedRigs.filter(({ photoFileName }) => photoFileName).length,
  });
  if (rig)
    return t('backup.rigContents', {
      components: t('format.components', { count: rig.components.length }),
      photos,
    });
  return t('backup.contents', {
    rigs: t('format.rigs', { count: rigs.length }),
    photos,
    games: t('format.games', { count: profiles.length }),
  });
}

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
        {formatContents(document, rig, t)}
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
