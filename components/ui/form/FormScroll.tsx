import {
  type BottomSheetScrollViewMethods,
  createBottomSheetScrollableComponent,
  SCROLLABLE_TYPE,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import { createAnimatedComponent } from 'react-native-reanimated';

import { CONTROL_HEIGHT, spacing } from '@/src/data/themes';

import { FieldGroup } from './FieldGroup';
import { SCROLL_CONTENT_STYLE } from '../screen/ScreenScroll';

/** Room between the caret and the keyboard for three suggestions. */
const KEYBOARD_OFFSET = 3 * CONTROL_HEIGHT + spacing.xxxl;

const SheetScrollView = createBottomSheetScrollableComponent<
  BottomSheetScrollViewMethods,
  KeyboardAwareScrollViewProps
>(SCROLLABLE_TYPE.SCROLLVIEW, createAnimatedComponent(KeyboardAwareScrollView));

/** A scroll view that keeps the focused field and its suggestions above the keyboard. */
export function FormScroll({
  isInSheet,
  children,
  ...props
}: ScrollViewProps & { isInSheet?: boolean }): ReactNode {
  const ScrollView = isInSheet ? SheetScrollView : KeyboardAwareScrollView;
  return (
    <ScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      {...props}
    >
      <FieldGroup isInSheet={isInSheet}>{children}</FieldGroup>
    </ScrollView>
  );
}
