import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/context/store/hooks';
import { openImportFile } from '@/context/store/thunks/importThunks';
import type { ExportFileError } from '@/src/utils/backup/parseExportFile';

import { showToast } from './feedback';

export interface ImportPicker {
  /** Picks a file and opens its preview. */
  pickFile: () => Promise<void>;
  error: ExportFileError | null;
  dismissError: () => void;
}

export function useImportPicker(): ImportPicker {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [error, setError] = useState<ExportFileError | null>(null);

  async function pickFile(): Promise<void> {
    const result = await dispatch(openImportFile());
    setError(result.status === 'invalid' || result.status === 'newer_version' ? result : null);
    if (result.status === 'failed') showToast('error', t('error.fileUnreadable'));
    if (result.status === 'ok') router.navigate('/backup/import');
  }

  return { pickFile, error, dismissError: () => setError(null) };
}
