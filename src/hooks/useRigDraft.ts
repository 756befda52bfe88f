import { useCallback, useMemo, useState } from 'react';

import { selectDraft } from '@/context/store/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/context/store/hooks';
import { updateDraft } from '@/context/store/thunks/draftThunks';
import { createId } from '@/src/data/createId';
import type { Rig } from '@/src/data/schemas/rig';
import { getDraftKey, type RigDraft } from '@/src/data/schemas/rigDraft';
import { createDraftFromRig, createEmptyDraft } from '@/src/utils/rig/rigDraft';

export type ChangeDraft = (change: (draft: RigDraft) => Partial<RigDraft>) => void;

/** Returns the persisted draft of `savedRig`, or of the new rig when `savedRig` is undefined. */
export function useRigDraft(savedRig: Rig | undefined): { draft: RigDraft; changeDraft: ChangeDraft } {
  const dispatch = useAppDispatch();
  const [newRigId] = useState(createId);
  const initialDraft = useMemo(
    () => (savedRig ? createDraftFromRig(savedRig) : createEmptyDraft(newRigId)),
    [savedRig, newRigId],
  );
  const draft = useAppSelector((state) => selectDraft(state, getDraftKey(initialDraft))) ?? initialDraft;
  const changeDraft = useCallback<ChangeDraft>(
    (change) => void dispatch(updateDraft(initialDraft, change)),
    [dispatch, initialDraft],
  );
  return { draft, changeDraft };
}
