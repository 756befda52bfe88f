import type { RequirementProfile } from '@/src/data/schemas/profile';
import { getDraftKey, type RigDraft } from '@/src/data/schemas/rigDraft';
import type { Settings } from '@/src/data/schemas/settings';
import type { SaveStatus } from '@/src/data/storage/documentStorage';
import { findRig, mergeSettings, removeRig } from '@/src/utils/document/documentChanges';
import { upsertById } from '@/src/utils/document/upsertById';
import { createRigFromDraft } from '@/src/utils/rig/rigDraft';

import type { AppThunk } from '../createStore';
import { selectRig } from '../documentSlice';
import { selectDraft } from '../draftsSlice';
import { commitDocument, type DocumentChange } from './commitDocument';
import { persistDraft } from './draftThunks';
import { deleteUnreferencedPhotos } from './photoThunks';

/** Commits a `change` that saves or deletes the rig `rigId`, then removes its draft and its unreferenced photos. */
function commitRigChange(rigId: string, draftKey: string, change: DocumentChange): AppThunk<SaveStatus> {
  return async (dispatch, getState) => {
    const rigPhoto = selectRig(getState(), rigId)?.photoFileName;
    const draftPhoto = selectDraft(getState(), draftKey)?.photoFileName;
    const status = await dispatch(commitDocument(change, { obsoleteDraftKey: draftKey }));
    if (status !== 'ok') return status;

    // The cleanup cannot change `status`, so the screen does not wait for it.
    void dispatch(persistDraft(draftKey, draftPhoto));
    void dispatch(deleteUnreferencedPhotos([rigPhoto]));
    return status;
  };
}

export function saveRig(draft: RigDraft): AppThunk<SaveStatus> {
  return commitRigChange(draft.rigId, getDraftKey(draft), (document) => {
    const rig = createRigFromDraft(draft, findRig(document, draft.rigId), new Date().toISOString());
    return { ...document, rigs: upsertById(document.rigs, rig) };
  });
}

export function deleteRig(rigId: string): AppThunk<SaveStatus> {
  // The draft key of a saved rig is its id.
  return commitRigChange(rigId, rigId, (document) => removeRig(document, rigId));
}

export function saveProfile(profile: RequirementProfile): AppThunk<SaveStatus> {
  return commitDocument((document) => ({ ...document, profiles: upsertById(document.profiles, profile) }));
}

export function deleteProfile(profileId: string): AppThunk<SaveStatus> {
  return commitDocument((document) => ({
    ...document,
    profiles: document.profiles.filter(({ id }) => id !== profileId),
  }));
}

export function saveSettings(changes: Partial<Settings>): AppThunk<SaveStatus> {
  return commitDocument((document) => mergeSettings(document, changes));
}

export function resetUnreadableDocument(): AppThunk<SaveStatus> {
  // The live document is already empty after a load failure, and is intact if a retry has succeeded meanwhile.
  return commitDocument((document) => document, { replacesUnreadable: true });
}
