import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { spacing } from '@/src/data/themes';

export const CONTENT_PADDING: ViewStyle = { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl };
export const SCROLL_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  ...CONTENT_PADDING,
};

export function ScreenScroll({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={SCROLL_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}
