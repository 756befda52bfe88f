import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  body: string;
  titleVariant?: 'display' | 'headline';
}

/** Centres `children`, the artwork, above a title and an explanation. */
export function EmptyState({
  title,
  body,
  titleVariant = 'headline',
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Column gap="md" justify="center" style={styles.container}>
      <Column align="center" style={styles.artwork}>
        {children}
      </Column>
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {body}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  artwork: { marginBottom: spacing.sm },
});
