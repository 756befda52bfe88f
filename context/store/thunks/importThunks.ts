import { createId } from '@/src/data/createId';
import type { ExportedRig } from '@/src/data/schemas/exportFile';
import { LIMITS } from '@/src/data/schemas/limits';
import type { SaveStatus } from '@/src/data/storage/documentStorage';
import { applyImport } from '@/src/utils/backup/applyImport';
import type { ImportPlan } from '@/src/utils/backup/importPlan';
import { type ExportFileError, parseExportFile } from '@/src/utils/backup/parseExportFile';
import { decodeText } from '@/src/utils/format/decodeText';

import type { AppThunk } from '../createStore';
import { selectRigs } from '../documentSlice';
import { importFileOpened, selectPendingImport } from '../sessionSlice';
import { commitDocument } from './commitDocument';
import { deleteUnreferencedPhotos } from './photoThunks';

/** Lets the user pick a file and holds it for the preview. It writes nothing. */
export function openImportFile(): AppThunk<{ status: 'ok' | 'cancelled' | 'failed' } | ExportFileError> {
  return async (dispatch, _getState, { files, photos }) => {
    const pick = await files.pickFile(LIMITS.importFileBytes).catch(() => ({ status: 'failed' }) as const);
    if (pick.status === 'too_large') return { status: 'invalid', cause: 'too_large' };
    if (pick.status !== 'ok') return { status: pick.status };

    const result = parseExportFile(decodeText(pick.bytes));
    if (result.status !== 'ok') return result;

    const decodablePhotoIndexes: number[] = [];
    // One at a time, so a file of 50 rigs never holds 50 decoded bitmaps.
    for (const [index, { photoBase64 }] of result.file.rigs.entries()) {
      if (photoBase64 && (await photos.canDecodePhoto(photoBase64))) decodablePhotoIndexes.push(index);
    }
    dispatch(importFileOpened({ file: result.file, decodablePhotoIndexes }));
    return { status: 'ok' };
  };
}

/** Applies `plan` to the opened file, all or nothing: photos are written first and removed again on failure. */
export function commitImport(plan: ImportPlan): AppThunk<SaveStatus> {
  return async (dispatch, getState, { photos }) => {
    const decodablePhotoIndexes = selectPendingImport(getState())?.decodablePhotoIndexes ?? [];
    const previousPhotos = selectRigs(getState()).map((rig) => rig.photoFileName);
    const photoFileNames = new Map<ExportedRig, string>();
    try {
      for (const [index, { rig, action }] of plan.rigImports.entries()) {
        if (action !== 'skip' && rig.photoBase64 && decodablePhotoIndexes.includes(index)) {
          photoFileNames.set(rig, await photos.importPhoto(rig.photoBase64));
        }
      }
      return await dispatch(
        commitDocument((document) => applyImport(document, plan, photoFileNames, createId), {
          replacesUnreadable: true,
        }),
      );
    } catch {
      return 'write_failed';
    } finally {
      await dispatch(deleteUnreferencedPhotos([...previousPhotos, ...photoFileNames.values()]));
    }
  };
}
