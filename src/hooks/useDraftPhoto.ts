import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useAppDispatch } from '@/context/store/hooks';
import { pickDraftPhoto, updateDraft } from '@/context/store/thunks/draftThunks';
import type { RigDraft } from '@/src/data/schemas/rigDraft';

import { runWithErrorToast, showToast } from './feedback';

export interface DraftPhoto {
  prompt: 'menu' | 'permission' | null;
  openMenu: () => void;
  closePrompt: () => void;
  pickPhoto: () => Promise<void>;
  removePhoto: () => void;
  openSystemSettings: () => void;
}

export function useDraftPhoto(draft: RigDraft): DraftPhoto {
  const { t } = useTranslation();
  const { photos } = useServices();
  const dispatch = useAppDispatch();
  const [prompt, setPrompt] = useState<DraftPhoto['prompt']>(null);

  async function pickPhoto(): Promise<void> {
    setPrompt(null);
    const status = await dispatch(pickDraftPhoto(draft));
    if (status === 'permission_denied') setPrompt('permission');
    if (status === 'failed') showToast('error', t('photo.failed'));
  }

  function removePhoto(): void {
    setPrompt(null);
    void dispatch(updateDraft(draft, () => ({ photoFileName: null })));
  }

  function openSystemSettings(): void {
    setPrompt(null);
    void runWithErrorToast(photos.openSystemSettings(), t('error.settingsFailed'));
  }

  return {
    prompt,
    openMenu: () => setPrompt('menu'),
    closePrompt: () => setPrompt(null),
    pickPhoto,
    removePhoto,
    openSystemSettings,
  };
}
