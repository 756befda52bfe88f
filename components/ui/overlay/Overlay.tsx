import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useOverlay } from './useOverlay';

const FADE_DURATION_MS = 140;

export interface OverlayProps {
  title: string;
  /** Called for the backdrop, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
}

/**
 * A modal layer inside the screen. It is not a native Modal, because iOS refuses to present
 * a picker or share sheet while one of those is being dismissed.
 */
export function Overlay({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const { isCovered } = useOverlay(onClose);
  useAnnouncement(title);
  return (
    <Animated.View
      role="dialog"
      aria-hidden={isCovered}
      accessibilityViewIsModal={!isCovered}
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={styles.overlay}
    >
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000099' },
});
