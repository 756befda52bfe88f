import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function PanelGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelButton({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isSelected && styles.selected]}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 18 },
  title: { width: '100%', color: '#C3C8D4', fontWeight: '600' },
  button: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: 8, backgroundColor: '#41444F' },
  selected: { backgroundColor: '#1557D6' },
  label: { color: '#FFFFFF' },
});
