import { readUnreadableCopy } from '@/src/data/storage/unreadableCopyStorage';

import type { AppThunk } from '../createStore';
import { selectRigs } from '../documentSlice';
import { selectDrafts } from '../draftsSlice';

/**
 * Deletes those of `fileNames` that no rig or draft refers to. A failed deletion is retried at the next launch.
 * It is queued, because a save in progress can refer to a photo before Redux does.
 */
export function deleteUnreferencedPhotos(fileNames: readonly (string | null | undefined)[]): AppThunk {
  return (_dispatch, getState, { photos, enqueueWrite }) =>
    enqueueWrite(async () => {
      const owners = [...selectRigs(getState()), ...selectDrafts(getState())];
      const unreferenced = fileNames
        .filter((fileName) => typeof fileName === 'string')
        .filter((fileName) => !owners.some((owner) => owner.photoFileName === fileName));
      await Promise.allSettled(unreferenced.map((fileName) => photos.deletePhoto(fileName)));
    });
}

/** Deletes every unreferenced photo, unless a preserved unreadable document may refer to some. */
export function cleanUpPhotos(): AppThunk {
  return async (dispatch, _getState, { photos, storage }) => {
    const fileNames = await photos.listPhotos();
    if ((await readUnreadableCopy(storage)) !== null) return;
    await dispatch(deleteUnreferencedPhotos(fileNames));
  };
}
