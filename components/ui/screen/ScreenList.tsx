import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { CONTENT_PADDING } from './ScreenScroll';

const LIST_OPTIONS = {
  maxToRenderPerBatch: 4,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // Android cannot focus a text field that clipping has detached.
  removeClippedSubviews: false,
  // Without it, a keystroke in the header renders every cell again.
  strictMode: true,
} as const;

/** A screen's virtualized content. `initialNumToRender` should be the row count of the first screenful. */
export function ScreenList<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...LIST_OPTIONS} contentContainerStyle={CONTENT_PADDING} {...props} />;
}
