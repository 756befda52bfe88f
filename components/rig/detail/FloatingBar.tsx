import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TopBar } from '@/components/ui/screen/TopBar';
import { useTheme } from '@/context/ThemeContext';

/** Keeps the status bar legible over a bright photo. */
const SCRIM_COLORS = ['#00000059', '#00000000'] as const;

/** A top bar that is transparent over the art, and opaque with a title once the art has scrolled away. */
export function FloatingBar({
  title,
  isOverArt,
  children,
}: PropsWithChildren<{ title: string; isOverArt: boolean }>): ReactNode {
  const { background, border } = useTheme().colors;
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={isOverArt ? SCRIM_COLORS : [background, background]}
      style={[styles.bar, !isOverArt && { borderBottomWidth: 1, borderColor: border }]}
    >
      {isOverArt && isFocused && <StatusBar style="light" />}
      <TopBar title={isOverArt ? undefined : title}>{children}</TopBar>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } });
