import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

import { Column } from './layout';
import { Text } from './Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
        {title}
      </Text>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 6 },
  title: { paddingHorizontal: spacing.xs },
});
