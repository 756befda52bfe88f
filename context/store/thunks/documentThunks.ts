import type { RequirementProfile } from '@/src/data/schemas/profile';
import { getDraftKey, type RigDraft } from '@/src/data/schemas/rigDraft';
import type { Settings } from '@/src/data/schemas/settings';
import type { SaveStatus } from '@/src/data/storage/documentStorage';
import { findRig, mergeSettings, removeRig } from '@/src/utils/document/documentChanges';
import { upsertById } from '@/src/utils/document/upsertById';
import { createRigFromDraft } from '@/src/utils/rig/rigDraft';

import type { AppThunk } from '../createStore';
import { selectRig } from '../documentSlice';
import { commitDocument } from './commitDocument';
import { discardDraft } from './draftThunks';
import { deleteUnreferencedPhotos } from './photoThunks';

export function saveRig(draft: RigDraft): AppThunk<SaveStatus> {
  return async (dispatch, getState) => {
    const previousPhoto = selectRig(getState(), draft.rigId)?.photoFileName;
    const status = await dispatch(
      commitDocument((document) => {
        const rig = createRigFromDraft(draft, findRig(document, draft.rigId), new Date().toISOString());
        return { ...document, rigs: upsertById(document.rigs, rig) };
      }),
    );
    if (status !== 'ok') return status;

    await dispatch(discardDraft(getDraftKey(draft)));
    await dispatch(deleteUnreferencedPhotos([previousPhoto]));
    return status;
  };
}

export function deleteRig(rigId: string): AppThunk<SaveStatus> {
  return async (dispatch, getState) => {
    const photoFileName = selectRig(getState(), rigId)?.photoFileName;
    const status = await dispatch(commitDocument((document) => removeRig(document, rigId)));
    if (status !== 'ok') return status;

    await dispatch(discardDraft(rigId));
    await dispatch(deleteUnreferencedPhotos([photoFileName]));
    return status;
  };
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
