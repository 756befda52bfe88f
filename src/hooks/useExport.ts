import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/context/store/hooks';
import { exportBackup, type ExportMethod } from '@/context/store/thunks/exportThunks';

import { playHaptic, showToast } from './feedback';

export interface Exporter {
  exportFile: (method: ExportMethod) => Promise<void>;
  /** The method of the export in progress. */
  activeMethod: ExportMethod | null;
  /** The chosen directory did not accept the file. */
  isDirectoryUnwritable: boolean;
  dismissWriteError: () => void;
}

/** Exports the rig `rigId`, or everything when it is `null`. */
export function useExport(rigId: string | null): Exporter {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [activeMethod, setActiveMethod] = useState<ExportMethod | null>(null);
  const [isDirectoryUnwritable, setIsDirectoryUnwritable] = useState(false);

  async function exportFile(method: ExportMethod): Promise<void> {
    setActiveMethod(method);
    const status = await dispatch(exportBackup(rigId, method));
    setActiveMethod(null);
    setIsDirectoryUnwritable(status === 'not_writable');

    if (status === 'failed') showToast('error', t('backup.failed'));
    if (status === 'not_recorded') showToast('error', t('backup.timeNotSaved'));
    if (status === 'ok' && method === 'directory') {
      playHaptic();
      showToast('success', t('backup.saved'));
    }
  }

  return {
    exportFile,
    activeMethod,
    isDirectoryUnwritable,
    dismissWriteError: () => setIsDirectoryUnwritable(false),
  };
}
