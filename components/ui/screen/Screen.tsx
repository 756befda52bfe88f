import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/src/data/themes';
import { applyOpacity, getGlowColor } from '@/src/utils/format/color';

import { Column } from '../layout';
import { OverlayStackContext } from '../overlay/useOverlay';

interface ScreenProps {
  header?: ReactNode;
  /** Actions that stay within thumb reach, below the scrolling content. */
  footer?: ReactNode;
  /** Sheets and dialogs. While one is mounted, the rest of the screen is hidden from screen readers. */
  overlay?: ReactNode;
  hasGlow?: boolean;
}

export function Screen({
  header,
  footer,
  overlay,
  hasGlow = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const { background } = theme.colors;
  return (
    <Column fill style={[styles.screen, { backgroundColor: background }]}>
      {hasGlow && <LinearGradient colors={[getGlowColor(theme), background]} style={styles.glow} />}
      <Column fill aria-hidden={overlayIds.length > 0} style={{ paddingBottom: insets.bottom }}>
        {header}
        <Column fill>{children}</Column>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.footerFade} />
            {footer}
          </Column>
        ) : null}
      </Column>
      <OverlayStackContext value={[overlayIds, setOverlayIds]}>{overlay}</OverlayStackContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 240 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footerFade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
