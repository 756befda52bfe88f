import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/src/data/createId';
import {
  type ComponentInput,
  type ComponentType,
  createComponentInput,
  type Section,
} from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import type { DraftComponent, RigDraft } from '@/src/data/schemas/rigDraft';
import { upsertById } from '@/src/utils/document/upsertById';
import { getNextType } from '@/src/utils/rig/rigDraft';

import { playHaptic, showToast } from './feedback';
import type { ComponentFormOptions } from './useComponentForm';
import type { ChangeDraft } from './useRigDraft';

interface DraftComponents {
  section: Section;
  selectSection: (section: Section) => void;
  isReordering: boolean;
  setIsReordering: (isReordering: boolean) => void;
  isFull: boolean;
  nextType: ComponentType;
  openNew: (type: ComponentType) => void;
  openExisting: (component: DraftComponent) => void;
  /** `null` while the component form is closed. */
  form: ComponentFormOptions | null;
}

/** The rig editor's current tab, and the component that its form adds or edits. */
export function useDraftComponents({ components }: RigDraft, changeDraft: ChangeDraft): DraftComponents {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('hardware');
  const [isReordering, setIsReordering] = useState(false);
  const [openComponent, setOpenComponent] = useState<DraftComponent | null>(null);
  const freeSlotCount = LIMITS.componentCount - components.length;

  function selectSection(nextSection: Section): void {
    setSection(nextSection);
    setIsReordering(false);
  }

  function openNew(type: ComponentType): void {
    setOpenComponent({ ...createComponentInput(type), id: createId() });
  }

  function createFormOptions(component: DraftComponent): ComponentFormOptions {
    const { id } = component;
    const isNew = !components.some((existing) => existing.id === id);
    const closeForm = (): void => setOpenComponent(null);

    function saveComponent(input: ComponentInput): void {
      changeDraft((draft) => ({ components: upsertById(draft.components, { ...input, id }) }));
      selectSection(input.section);
      playHaptic();
      closeForm();
    }

    function saveAndAddAnother(input: ComponentInput): void {
      saveComponent(input);
      showToast('success', t('componentForm.added', { name: input.name }));
      openNew(getNextType([...components, { ...input, id }], input.section));
    }

    function deleteComponent(): void {
      changeDraft((draft) => ({ components: draft.components.filter((existing) => existing.id !== id) }));
      closeForm();
    }

    return {
      component,
      isNew,
      onSave: saveComponent,
      onSaveAndAdd: isNew && freeSlotCount > 1 ? saveAndAddAnother : undefined,
      onDelete: isNew ? undefined : deleteComponent,
      onClose: closeForm,
    };
  }

  return {
    section,
    selectSection,
    isReordering,
    setIsReordering,
    isFull: freeSlotCount === 0,
    nextType: getNextType(components, section),
    openNew,
    openExisting: setOpenComponent,
    form: openComponent && createFormOptions(openComponent),
  };
}
