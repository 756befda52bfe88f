import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

/** A screen's virtualized content. `initialNumToRender` should be the row count of the first screenful. */
export function ScreenList<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Android cannot focus a text field that clipping has detached.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl } });
