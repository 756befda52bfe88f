import { EMPTY_DOCUMENT } from '@/src/data/schemas/document';
import { readDocument } from '@/src/data/storage/documentStorage';

import type { AppThunk } from '../createStore';
import { documentLoadFailed, documentSynced, selectLoadFailure } from '../documentSlice';
import { restoreDrafts } from './draftThunks';
import { cleanUpPhotos } from './photoThunks';

/** Loads the document and drafts, at launch or as a retry, and resolves whether the document loaded. */
export function loadAppData(): AppThunk<boolean> {
  return async (dispatch, getState, { storage, sharing }) => {
    const result = await readDocument(storage);
    // A retry without text keeps the earlier failure and its text. After a failed read, iOS reports the key as absent.
    const hasText = result.status !== 'empty' && result.status !== 'read_failed';
    if (!hasText && selectLoadFailure(getState())) return false;
    if (result.status !== 'ok' && result.status !== 'empty') {
      dispatch(documentLoadFailed(result));
      return false;
    }

    const document = result.status === 'ok' ? result.document : EMPTY_DOCUMENT;
    const [draftsResult] = await Promise.allSettled([dispatch(restoreDrafts(document))]);
    dispatch(documentSynced({ document }));

    // An absent document does not prove a fresh install, and an unread draft may refer to a photo.
    const knowsAllPhotoOwners = result.status === 'ok' && draftsResult.status === 'fulfilled';
    await Promise.allSettled([sharing.deleteSharedFiles(), knowsAllPhotoOwners && dispatch(cleanUpPhotos())]);
    return true;
  };
}
