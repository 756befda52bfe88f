import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/src/data/createId';
import { LIMITS } from '@/src/data/schemas/limits';
import type { Rig } from '@/src/data/schemas/rig';
import { getEditorPath } from '@/src/utils/links/getEditorPath';
import type { SystemReport } from '@/src/utils/reports/types';
import { type ChecklistItem, createChecklist } from '@/src/utils/rig/reportChecklist';

import { playHaptic } from './feedback';
import { type DiscardPrompt, useDiscardGuard } from './useDiscardGuard';
import { useRigDraft } from './useRigDraft';

interface ReportChecklist {
  items: ChecklistItem[];
  checkedCount: number;
  isFull: boolean;
  /** Unchecking a replacement restores its conflicts, which can exceed the component limit. */
  canAdd: boolean;
  discardPrompt: DiscardPrompt | null;
  updateItem: (item: ChecklistItem, changes: Partial<ChecklistItem>) => void;
  /** Adds the checked components to the draft and opens its editor. */
  addToDraft: () => void;
}

export function useReportChecklist(report: SystemReport, savedRig: Rig | undefined): ReportChecklist {
  const { t } = useTranslation();
  const { draft, changeDraft } = useRigDraft(savedRig);
  // Fixed at mount, so a second tap on Add sets the same components instead of appending them again.
  const [existingComponents] = useState(draft.components);
  const [initialItems] = useState(() => createChecklist(report.components, existingComponents));
  const [items, setItems] = useState(initialItems);
  // A tool's report can be pasted again; a typed list and edits to the checklist cannot.
  const guard = useDiscardGuard(report.format === 'freeform' || items !== initialItems);
  const checkedItems = items.filter(({ isChecked }) => isChecked);
  const keptComponents = existingComponents.filter(
    (component) => !checkedItems.some(({ conflicts }) => conflicts.includes(component)),
  );
  const componentCount = keptComponents.length + checkedItems.length;

  function addToDraft(): void {
    const additions = checkedItems.map(({ component }) => ({ ...component, id: createId() }));
    changeDraft(({ name }) => ({
      name: name || t('rigEditor.defaultName'),
      components: [...keptComponents, ...additions],
    }));
    playHaptic();
    guard.exitScreen(getEditorPath(draft));
  }

  return {
    items,
    checkedCount: checkedItems.length,
    isFull: componentCount >= LIMITS.componentCount,
    canAdd: checkedItems.length > 0 && componentCount <= LIMITS.componentCount,
    discardPrompt: guard.prompt,
    updateItem: (target, changes) =>
      setItems(items.map((item) => (item === target ? { ...item, ...changes } : item))),
    addToDraft,
  };
}
