import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pencil } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { selectDrafts, selectRestoredDraftKeys } from '@/context/store/draftsSlice';
import { useAppSelector } from '@/context/store/hooks';
import { getDraftKey } from '@/src/data/schemas/rigDraft';
import { getEditorPath } from '@/src/utils/links/getEditorPath';

/** Leads back to each editor that an earlier run of the app left with unsaved changes. */
export function RestoredDraftNotices(): ReactNode {
  const { t } = useTranslation();
  const restoredKeys = useAppSelector(selectRestoredDraftKeys);
  const drafts = useAppSelector(selectDrafts).filter((draft) => restoredKeys.includes(getDraftKey(draft)));
  return drafts.map((draft) => (
    <Notice
      key={draft.rigId}
      icon={Pencil}
      title={t('home.draftTitle')}
      body={draft.name.trim() || t('rigEditor.newTitle')}
      action={{ label: t('home.draftAction'), onPress: () => router.navigate(getEditorPath(draft)) }}
    />
  ));
}
