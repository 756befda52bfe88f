import type { StoredDocument } from '@/src/data/schemas/document';
import { getDraftKey, NEW_RIG_DRAFT_KEY, type RigDraft } from '@/src/data/schemas/rigDraft';
import type { PhotoPickResult, PhotoService } from '@/src/data/services/types';
import { readDrafts, removeDraft, writeDraft } from '@/src/data/storage/draftStorage';
import { findRig } from '@/src/utils/document/documentChanges';
import { hasUnsavedChanges } from '@/src/utils/rig/rigDraft';

import type { AppThunk } from '../createStore';
import { selectRig } from '../documentSlice';
import { draftChanged, draftRemoved, draftsRestored, selectDraft } from '../draftsSlice';
import { deleteUnreferencedPhotos } from './photoThunks';

/**
 * Makes storage match the live draft, then deletes `previousPhoto` if nothing refers to it any more.
 * A failure is not reported: the editor still holds the draft, and the stored one keeps its photo.
 */
export function persistDraft(draftKey: string, previousPhoto?: string | null): AppThunk {
  return async (dispatch, getState, { storage, enqueueWrite }) => {
    const [result] = await enqueueWrite(() => {
      const draft = selectDraft(getState(), draftKey);
      return Promise.allSettled([draft ? writeDraft(storage, draft) : removeDraft(storage, draftKey)]);
    });
    if (result.status === 'fulfilled') await dispatch(deleteUnreferencedPhotos([previousPhoto]));
  };
}

/** Applies `change` to the live draft of an editor, or to `initialDraft` before the first change. */
export function updateDraft(
  initialDraft: RigDraft,
  change: (draft: RigDraft) => Partial<RigDraft>,
): AppThunk {
  return async (dispatch, getState) => {
    const draftKey = getDraftKey(initialDraft);
    const draft = selectDraft(getState(), draftKey) ?? initialDraft;
    const next = { ...draft, ...change(draft) };
    const shouldKeepDraft = next.isPickingPhoto || hasUnsavedChanges(next, selectRig(getState(), next.rigId));
    dispatch(shouldKeepDraft ? draftChanged(next) : draftRemoved(draftKey));
    await dispatch(persistDraft(draftKey, draft.photoFileName));
  };
}

export function discardDraft(draftKey: string): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), draftKey);
    dispatch(draftRemoved(draftKey));
    await dispatch(persistDraft(draftKey, draft?.photoFileName));
  };
}

export function pickDraftPhoto(draft: RigDraft): AppThunk<PhotoPickResult['status'] | 'failed'> {
  return async (dispatch, getState, { photos }) => {
    await dispatch(updateDraft(draft, () => ({ isPickingPhoto: true })));
    const result = await photos.pickPhoto().catch(() => null);
    const changes = getPickChanges(result);
    // The user can discard the draft, and start another, while the photo is being encoded.
    if (!selectDraft(getState(), getDraftKey(draft))?.isPickingPhoto) {
      await dispatch(deleteUnreferencedPhotos([changes.photoFileName]));
      return 'cancelled';
    }
    await dispatch(updateDraft(draft, () => changes));
    return result?.status ?? 'failed';
  };
}

function getPickChanges(result: PhotoPickResult | null): Partial<RigDraft> {
  return { isPickingPhoto: false, ...(result?.status === 'ok' && { photoFileName: result.fileName }) };
}

async function finishPendingPick(draft: RigDraft, photos: PhotoService): Promise<RigDraft> {
  if (!draft.isPickingPhoto) return draft;
  return { ...draft, ...getPickChanges(await photos.recoverPendingPhoto().catch(() => null)) };
}

/** False for a draft that was saved just before the app stopped, or that changes nothing. */
function isUnsaved(draft: RigDraft, document: StoredDocument): boolean {
  const savedRig = findRig(document, draft.rigId);
  if (savedRig && draft.baseUpdatedAt === null) return false;
  return hasUnsavedChanges({ ...draft, name: draft.name.trim() }, savedRig);
}

export function restoreDrafts(document: StoredDocument): AppThunk {
  return async (dispatch, _getState, { storage, photos }) => {
    const storedDrafts = await readDrafts(storage, [NEW_RIG_DRAFT_KEY, ...document.rigs.map(({ id }) => id)]);
    const drafts = await Promise.all(storedDrafts.map((draft) => finishPendingPick(draft, photos)));
    const unsavedDrafts = drafts.filter((draft) => isUnsaved(draft, document));
    dispatch(draftsRestored(unsavedDrafts));

    // `finishPendingPick` keeps the reference of a draft that it does not change.
    const staleDrafts = storedDrafts.filter((draft) => !unsavedDrafts.includes(draft));
    await Promise.all(staleDrafts.map((draft) => dispatch(persistDraft(getDraftKey(draft)))));
  };
}
