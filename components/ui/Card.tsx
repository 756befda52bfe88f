import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type ColorName, radius, spacing } from '@/src/data/themes';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  borderColor?: ColorName;
}

export function Card({ isPadded, borderColor = 'border', style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors[borderColor] },
        style,
      ]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
