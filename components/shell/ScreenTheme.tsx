import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

import { ThemeContext, useTheme } from '@/context/ThemeContext';

/** Restyles a covered screen in the background, so a theme change shows at once on the open one. */
export function ScreenTheme({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  const isFocused = useIsFocused();
  return <ThemeContext value={isFocused ? theme : deferredTheme}>{children}</ThemeContext>;
}
