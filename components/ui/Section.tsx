import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

import { Column } from './layout';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column>
      <SectionTitle title={title} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 6, marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
