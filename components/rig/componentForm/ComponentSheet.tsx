import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormScroll } from '@/components/ui/form/FormScroll';
import { DiscardDialog } from '@/components/ui/overlay/DiscardDialog';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { spacing } from '@/src/data/themes';
import { type ComponentFormOptions, useComponentForm } from '@/src/hooks/useComponentForm';

import { ComponentActions } from './ComponentActions';
import { ComponentFields } from './ComponentFields';

export function ComponentSheet({ component, isNew, onClose, ...handlers }: ComponentFormOptions): ReactNode {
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

  // Pinned buttons would cover the suggestions above an open keyboard, so they scroll while it is visible.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const actions = <ComponentActions form={form} {...handlers} />;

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
          {isKeyboardVisible && actions}
        </FormScroll>
        {!isKeyboardVisible && <View style={styles.footer}>{actions}</View>}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
