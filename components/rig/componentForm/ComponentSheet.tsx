import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/form/FormScroll';
import { Trash } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { DiscardDialog } from '@/components/ui/overlay/DiscardDialog';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { type ComponentFormOptions, useComponentForm } from '@/src/hooks/useComponentForm';

import { ComponentFields } from './ComponentFields';

export function ComponentSheet({
  component,
  isNew,
  onSave,
  onSaveAndAdd,
  onDelete,
  onClose,
}: ComponentFormOptions): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useComponentForm(component);
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The iOS back swipe would close the screen beneath the sheet, and this form with it.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <>
      <Sheet
        isFullHeight
        title={t(isNew ? 'rigEditor.addComponent' : 'componentForm.editTitle')}
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <FormScroll isInSheet>
          <ComponentFields form={form} />
          <Column gap="sm" style={styles.actions}>
            <Row wrap gap="sm">
              {onDelete && (
                <Button variant="destructive" icon={Trash} label={t('common.delete')} onPress={onDelete} />
              )}
              <Column style={styles.save}>
                <Button label={t('common.save')} onPress={form.handleSubmit(onSave)} />
              </Column>
            </Row>
            {onSaveAndAdd && (
              <Button
                variant="secondary"
                label={t('componentForm.saveAndAdd')}
                onPress={form.handleSubmit(onSaveAndAdd)}
              />
            )}
          </Column>
        </FormScroll>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto' }, save: { flexGrow: 1 } });
