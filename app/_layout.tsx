import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { ScreenTheme } from '@/components/shell/ScreenTheme';
import { selectLoadFailure } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useTheme } from '@/context/ThemeContext';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Puts home beneath a rig that the widget opens, so Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const hasDocument = useAppSelector(selectLoadFailure) === null;
  return (
    <AppShell>
      <Stack
        screenLayout={({ children }) => <ScreenTheme>{children}</ScreenTheme>}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="index" />
        {/* Without a document, a widget tap lands on the recovery screen at home. */}
        <Stack.Protected guard={hasDocument}>
          <Stack.Screen name="rigs/[rigId]/index" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
