import type { StoredDocument } from '@/src/data/schemas/document';
import { type SaveStatus, writeDocument } from '@/src/data/storage/documentStorage';
import { writeUnreadableCopy } from '@/src/data/storage/unreadableCopyStorage';
import { hasExportedDataChanged, mergeSettings } from '@/src/utils/document/documentChanges';

import type { AppThunk } from '../createStore';
import { documentSynced, selectDocument, selectLoadFailure } from '../documentSlice';
import { restoreDrafts } from './draftThunks';

export type DocumentChange = (document: StoredDocument) => StoredDocument;

interface CommitOptions {
  /** The user has chosen to replace a document that failed to load. */
  replacesUnreadable?: boolean;
  /** This draft is removed from Redux by the action that updates the document, so open screens render once. */
  obsoleteDraftKey?: string;
}

/** `settings` keeps its reference unless it changes, because the root providers select it. */
function applyChange(previous: StoredDocument, change: DocumentChange): StoredDocument {
  const next = change(previous);
  return !next.settings.hasChangedSinceBackup && hasExportedDataChanged(previous, next)
    ? mergeSettings(next, { hasChangedSinceBackup: true })
    : next;
}

function enqueueChange(
  change: DocumentChange,
  { replacesUnreadable, obsoleteDraftKey }: CommitOptions,
): AppThunk<SaveStatus> {
  return (dispatch, getState, { storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      const loadFailure = selectLoadFailure(getState());
      if (loadFailure) {
        const mayReplace = replacesUnreadable && (await writeUnreadableCopy(storage, loadFailure));
        if (!mayReplace) return 'write_failed';
      }

      const previous = selectDocument(getState());
      const next = applyChange(previous, change);
      const status = await writeDocument(storage, next, previous);
      if (status === 'ok') dispatch(documentSynced({ document: next, obsoleteDraftKey }));
      return status;
    });
}

/**
 * The only writer of the document: applies `change` to the latest value, stores the result, then updates Redux.
 * Any status but `ok` leaves both copies as they were.
 */
export function commitDocument(change: DocumentChange, options: CommitOptions = {}): AppThunk<SaveStatus> {
  return async (dispatch, getState) => {
    const wasUnreadable = selectLoadFailure(getState()) !== null;
    const status = await dispatch(enqueueChange(change, options));
    // A failed load reads no drafts, and an editor would overwrite one that is not restored.
    if (wasUnreadable && status === 'ok')
      await Promise.allSettled([dispatch(restoreDrafts(selectDocument(getState())))]);
    return status;
  };
}
