import type { StoredDocument } from '@/src/data/schemas/document';
import type { Settings } from '@/src/data/schemas/settings';
import type { FileSaveResult } from '@/src/data/services/types';
import { createExportFile } from '@/src/utils/backup/createExportFile';
import { findRig, hasExportedDataChanged, mergeSettings } from '@/src/utils/document/documentChanges';
import { createFileName } from '@/src/utils/format/createFileName';

import type { AppThunk } from '../createStore';
import { selectDocument } from '../documentSlice';
import { commitDocument } from './commitDocument';

export type ExportMethod = NonNullable<Settings['lastBackupMethod']>;
type ExportStatus = FileSaveResult['status'] | 'failed' | 'not_recorded';

function writeExportFile(
  document: StoredDocument,
  rigId: string | null,
  method: ExportMethod,
  date: Date,
): AppThunk<FileSaveResult['status']> {
  return async (_dispatch, _getState, { files, photos, sharing }) => {
    const file = await createExportFile(document, {
      rigId,
      exportedAt: date.toISOString(),
      readPhotoBase64: (photoFileName) => photos.readPhotoBase64(photoFileName),
    });
    const text = JSON.stringify(file, null, 2);
    const fileName = createFileName(findRig(document, rigId)?.name ?? '', date, 'json');

    if (method === 'directory') return (await files.saveToDirectory(fileName, text)).status;
    await sharing.shareJsonFile(fileName, text);
    return 'ok';
  };
}

/** Exports one rig, or everything when `rigId` is `null`, and records the backup in the settings. */
export function exportBackup(rigId: string | null, method: ExportMethod): AppThunk<ExportStatus> {
  return async (dispatch, getState) => {
    const exportedDocument = selectDocument(getState());
    const date = new Date();
    const status = await dispatch(writeExportFile(exportedDocument, rigId, method, date)).catch(
      () => 'failed' as const,
    );
    if (status !== 'ok') return status;

    const saveStatus = await dispatch(
      commitDocument((document) =>
        mergeSettings(document, {
          lastBackupAt: date.toISOString(),
          lastBackupMethod: method,
          lastBackupScope: rigId === null ? 'all' : 'rig',
          hasChangedSinceBackup: hasExportedDataChanged(exportedDocument, document),
        }),
      ),
    );
    return saveStatus === 'ok' ? 'ok' : 'not_recorded';
  };
}
