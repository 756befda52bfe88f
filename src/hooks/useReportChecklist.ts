import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/src/data/createId';
import type { ComponentInput } from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import type { Rig } from '@/src/data/schemas/rig';
import { type ChecklistItem, createChecklist } from '@/src/utils/rig/reportChecklist';
import { getEditorPath } from '@/src/utils/rig/rigDraft';

import { playHaptic } from './feedback';
import { useRigDraft } from './useRigDraft';

interface ReportChecklist {
  items: ChecklistItem[];
  checkedCount: number;
  isFull: boolean;
  updateItem: (item: ChecklistItem, changes: Partial<ChecklistItem>) => void;
  /** Adds the checked components to the draft and opens its editor. */
  addToDraft: () => void;
}

export function useReportChecklist(
  reported: readonly ComponentInput[],
  savedRig: Rig | undefined,
): ReportChecklist {
  const { t } = useTranslation();
  const { draft, changeDraft } = useRigDraft(savedRig);
  // Fixed at mount, so a second tap on Add sets the same components instead of appending them again.
  const [existingComponents] = useState(draft.components);
  const [items, setItems] = useState(() => createChecklist(reported, existingComponents));
  const checkedItems = items.filter(({ isChecked }) => isChecked);

  function addToDraft(): void {
    const additions = checkedItems.map(({ component }) => ({ ...component, id: createId() }));
    changeDraft(({ name }) => ({
      name: name || t('rigEditor.defaultName'),
      components: [...existingComponents, ...additions],
    }));
    playHaptic();
    router.dismissTo(getEditorPath(draft));
  }

  return {
    items,
    checkedCount: checkedItems.length,
    isFull: existingComponents.length + checkedItems.length >= LIMITS.componentCount,
    updateItem: (target, changes) =>
      setItems(items.map((item) => (item === target ? { ...item, ...changes } : item))),
    addToDraft,
  };
}
