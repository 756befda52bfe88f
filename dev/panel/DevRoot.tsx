import { App } from '@/App';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel, type DevPanelProps } from './DevPanel';

const WIDE_WINDOW_WIDTH = 780;

/** In a wide window, a phone-sized column beside the developer panel. Otherwise a two-finger tap toggles the panel. */
export function DevRoot(props: DevPanelProps): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length === 2) setIsPanelOpen(!isPanelOpen);
  }

  return (
    <View onTouchStart={handleTouchStart} style={[styles.fill, isWide && styles.desktop]}>
      <View style={isWide ? styles.phone : styles.fill}>
        <App services={props.services} />
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : styles.coveringPanel}>
          <DevPanel {...props} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: '#2B2D35',
  },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  sidePanel: { width: 330, maxHeight: '100%' },
  coveringPanel: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 16,
    paddingVertical: 64,
    backgroundColor: '#2B2D35',
  },
});
