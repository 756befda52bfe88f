import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Check, Plus, RotateCcw } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { DiscardDialog } from '@/components/ui/overlay/DiscardDialog';
import { FooterAction } from '@/components/ui/screen/FooterAction';
import { Screen } from '@/components/ui/screen/Screen';
import { TopBar } from '@/components/ui/screen/TopBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SECTIONS } from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import type { Rig } from '@/src/data/schemas/rig';
import { useDraftComponents } from '@/src/hooks/useDraftComponents';
import { useDraftPhoto } from '@/src/hooks/useDraftPhoto';
import { useRigEditor } from '@/src/hooks/useRigEditor';
import { filterBySection } from '@/src/utils/rig/filterBySection';

import { AddShortcuts } from './AddShortcuts';
import { DraftComponentList } from './DraftComponentList';
import { PhotoButton } from './PhotoButton';
import { PhotoPrompt } from './PhotoPrompt';
import { ComponentSheet } from '../componentForm/ComponentSheet';

/** Edits `savedRig`, or creates a rig without one. */
export function RigEditor({ savedRig }: { savedRig?: Rig }): ReactNode {
  const { t } = useTranslation();
  const nameRef = useRef<TextInput>(null);
  const { draft, changeDraft, ...editor } = useRigEditor(savedRig);
  const { isReordering, setIsReordering, ...parts } = useDraftComponents(draft, changeDraft);
  const photo = useDraftPhoto(draft);

  const header = (
    <TopBar exit="close" title={t(savedRig ? 'rig.edit' : 'rigEditor.newTitle')}>
      <Button
        isCompact
        label={t('common.save')}
        disabled={draft.isPickingPhoto}
        onPress={() => editor.submit(() => nameRef.current?.focus())}
      />
    </TopBar>
  );
  const footer = isReordering ? (
    <Button
      variant="secondary"
      icon={Check}
      label={t('common.done')}
      onPress={() => setIsReordering(false)}
    />
  ) : (
    <FooterAction
      variant="secondary"
      icon={Plus}
      label={t('rigEditor.addComponent')}
      disabled={parts.isFull}
      note={parts.isFull && t('rigEditor.componentLimit', { limit: LIMITS.componentCount })}
      onPress={() => parts.openNew(parts.nextType)}
    />
  );
  const listHeader = (
    <>
      {(editor.isRestored || editor.isOutdated) && (
        <Notice
          icon={RotateCcw}
          title={t('rigEditor.restoredTitle')}
          body={t(editor.isOutdated ? 'rigEditor.outdatedBody' : 'rigEditor.restoredBody')}
          isWarning={editor.isOutdated}
          action={{ label: t('discard.confirm'), onPress: editor.requestRevert }}
        />
      )}
      <Row gap="md" align="flex-start">
        <PhotoButton draft={draft} onPress={draft.photoFileName ? photo.openMenu : photo.pickPhoto} />
        <Column fill>
          <TextField
            ref={nameRef}
            label={t('rigEditor.name')}
            value={draft.name}
            error={editor.nameError}
            returnKeyType="done"
            onChangeText={(name) => changeDraft(() => ({ name }))}
          />
        </Column>
      </Row>
      <SegmentedControl
        label={t('componentForm.type')}
        options={SECTIONS.map((value) => ({
          value,
          label: `${t(`section.${value}`)} · ${filterBySection(draft.components, value).length}`,
        }))}
        value={parts.section}
        onChange={parts.selectSection}
      />
    </>
  );
  const overlay = (
    <>
      {parts.form && <ComponentSheet {...parts.form} />}
      <PhotoPrompt photo={photo} />
      {editor.discardPrompt && <DiscardDialog {...editor.discardPrompt} />}
    </>
  );

  return (
    <Screen header={header} footer={footer} overlay={overlay}>
      <DraftComponentList
        section={parts.section}
        components={draft.components}
        isReordering={isReordering}
        header={listHeader}
        footer={
          <AddShortcuts
            components={draft.components}
            section={parts.section}
            savedRigId={savedRig?.id}
            isFull={parts.isFull}
            onAdd={parts.openNew}
          />
        }
        changeDraft={changeDraft}
        onEdit={parts.openExisting}
        onReorder={() => setIsReordering(true)}
      />
    </Screen>
  );
}
