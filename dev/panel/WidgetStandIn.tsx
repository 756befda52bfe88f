import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, Text, useColorScheme } from 'react-native';

import { PanelGroup } from './controls';
import type { FakeWidget } from '../fakes/createFakeWidget';

export function WidgetStandIn({ widget }: { widget: FakeWidget }): ReactNode {
  const snapshot = useSyncExternalStore(widget.subscribe, widget.getSnapshot);
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  if (!snapshot) return null;

  const colors = snapshot.colors[scheme];
  return (
    <PanelGroup title="Last widget update">
      <LinearGradient colors={[colors.backgroundStart, colors.backgroundEnd]} style={styles.widget}>
        <Text style={[styles.title, { color: colors.text }]}>{snapshot.title}</Text>
        {snapshot.specs.map(({ type, label, value }) => (
          <Text key={type} style={{ color: colors.text }}>
            <Text style={{ color: colors.accent }}>{label}</Text> {value}
          </Text>
        ))}
        <Text numberOfLines={1} style={{ color: colors.textMuted }}>
          {snapshot.url}
        </Text>
      </LinearGradient>
    </PanelGroup>
  );
}

const styles = StyleSheet.create({
  widget: { width: '100%', gap: 6, padding: 16, borderRadius: 20 },
  title: { fontSize: 18, fontWeight: '600' },
});
