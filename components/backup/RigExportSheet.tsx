import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/overlay/Sheet';
import type { Rig } from '@/src/data/schemas/rig';
import { useExport } from '@/src/hooks/useExport';

import { CannotSaveDialog } from './CannotSaveDialog';
import { ExportActions } from './ExportActions';

export function RigExportSheet({ rig, onClose }: { rig: Rig; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const exporter = useExport(rig.id);
  return (
    <>
      <Sheet title={t('backup.exportTitle', { name: rig.name })} onClose={onClose}>
        <ExportActions rig={rig} exporter={exporter} />
      </Sheet>
      <CannotSaveDialog exporter={exporter} />
    </>
  );
}
