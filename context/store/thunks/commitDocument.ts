import type { StoredDocument } from '@/src/data/schemas/document';
import { type SaveStatus, writeDocument, writeUnreadableCopy } from '@/src/data/storage/documentStorage';
import { hasExportedDataChanged, mergeSettings } from '@/src/utils/document/documentChanges';

import type { AppThunk } from '../createStore';
import { documentSynced, selectDocument, selectLoadFailure } from '../documentSlice';
import { restoreDrafts } from './draftThunks';

type DocumentChange = (document: StoredDocument) => StoredDocument;

interface CommitOptions {
  /** The user has chosen to replace a document that failed to load. */
  replacesUnreadable?: boolean;
}

function enqueueChange(change: DocumentChange, replacesUnreadable: boolean): AppThunk<SaveStatus> {
  return (dispatch, getState, { storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      const loadFailure = selectLoadFailure(getState());
      if (loadFailure) {
        const mayReplace = replacesUnreadable && (await writeUnreadableCopy(storage, loadFailure));
        if (!mayReplace) return 'write_failed';
      }

      const previous = selectDocument(getState());
      const changed = change(previous);
      const next = hasExportedDataChanged(previous, changed)
        ? mergeSettings(changed, { hasChangedSinceBackup: true })
        : changed;

      const status = await writeDocument(storage, next, previous);
      if (status === 'ok') dispatch(documentSynced(next));
      return status;
    });
}

/**
 * The only writer of the document: applies `change` to the latest value, stores the result, then updates Redux.
 * Any status but `ok` leaves both copies as they were.
 */
export function commitDocument(
  change: DocumentChange,
  { replacesUnreadable = false }: CommitOptions = {},
): AppThunk<SaveStatus> {
  return async (dispatch, getState) => {
    const wasUnreadable = selectLoadFailure(getState()) !== null;
    const status = await dispatch(enqueueChange(change, replacesUnreadable));
    // A failed load reads no drafts, and an editor would overwrite one that is not restored.
    if (wasUnreadable && status === 'ok')
      await Promise.allSettled([dispatch(restoreDrafts(selectDocument(getState())))]);
    return status;
  };
}
