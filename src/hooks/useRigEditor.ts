import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRestoredDraftKeys } from '@/context/store/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/context/store/hooks';
import { saveRig } from '@/context/store/thunks/documentThunks';
import { discardDraft } from '@/context/store/thunks/draftThunks';
import { type Rig, rigSchema } from '@/src/data/schemas/rig';
import { getDraftKey, type RigDraft } from '@/src/data/schemas/rigDraft';
import { describeIssue } from '@/src/utils/forms/describeIssue';
import { hasUnsavedChanges } from '@/src/utils/rig/rigDraft';

import { type DiscardPrompt, useDiscardGuard } from './useDiscardGuard';
import { type ChangeDraft, useRigDraft } from './useRigDraft';
import { useSave } from './useSave';

interface RigEditor {
  draft: RigDraft;
  changeDraft: ChangeDraft;
  /** An earlier run of the app left this draft unsaved. */
  isRestored: boolean;
  /** The saved rig has changed since the draft was started. */
  isOutdated: boolean;
  nameError: string | undefined;
  discardPrompt: DiscardPrompt | null;
  submit: (onInvalidName: () => void) => Promise<void>;
  /** Asks whether to drop the draft and stay in the editor. */
  requestRevert: () => void;
}

export function useRigEditor(savedRig: Rig | undefined): RigEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const live = useRigDraft(savedRig);
  // Saving removes the live draft; the submitted one stays on screen while the editor closes.
  const [submitted, setSubmitted] = useState<typeof live | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isConfirmingRevert, setIsConfirmingRevert] = useState(false);
  const { draft, changeDraft } = submitted ?? live;
  const guard = useDiscardGuard(
    live.draft.isPickingPhoto || hasUnsavedChanges(live.draft, savedRig),
    discardChanges,
  );
  const nameResult = rigSchema.shape.name.safeParse(draft.name, {
    error: (issue) => describeIssue(issue, t),
  });

  function discardChanges(): void {
    setIsConfirmingRevert(false);
    void dispatch(discardDraft(getDraftKey(draft)));
  }

  async function submit(onInvalidName: () => void): Promise<void> {
    setShowsErrors(true);
    if (!nameResult.success) return onInvalidName();
    setSubmitted(live);
    const isSaved = !hasUnsavedChanges(draft, savedRig) || (await save(saveRig(draft)));
    if (isSaved) guard.exitScreen(savedRig ? undefined : `/rigs/${draft.rigId}`);
    else setSubmitted(null);
  }

  return {
    draft,
    changeDraft,
    isRestored: useAppSelector(selectRestoredDraftKeys).includes(getDraftKey(draft)),
    isOutdated: !submitted && savedRig !== undefined && savedRig.updatedAt !== draft.baseUpdatedAt,
    nameError: showsErrors ? nameResult.error?.issues[0]?.message : undefined,
    discardPrompt: isConfirmingRevert
      ? { onConfirm: discardChanges, onClose: () => setIsConfirmingRevert(false) }
      : guard.prompt,
    submit,
    requestRevert: () => setIsConfirmingRevert(true),
  };
}
