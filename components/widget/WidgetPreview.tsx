import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RigIllustration } from '@/components/rig/art/RigIllustration';
import { SpecGrid } from '@/components/rig/SpecGrid';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import { spacing } from '@/src/data/themes';

/** Draws `snapshot` inside the app as the medium widget shows it. */
export function WidgetPreview({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const { backgroundStart, backgroundEnd } = snapshot.colors[useTheme().scheme];
  return (
    <Card accessible role="img" aria-label={snapshot.accessibilityLabel}>
      <LinearGradient colors={[backgroundStart, backgroundEnd]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        {snapshot.hasRig ? (
          <SpecGrid title={snapshot.title} specs={snapshot.specs} maxLineCount={2} />
        ) : (
          <Column align="center" style={styles.empty}>
            <RigIllustration height={104} />
            <Text variant="captionStrong">{snapshot.title}</Text>
          </Column>
        )}
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.lg } });
