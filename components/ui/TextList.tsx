import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/data/themes';

import { CardList } from './CardList';
import { Column } from './layout';
import { Text } from './Text';

export function TextList({ items }: { items: readonly { title: string; body: string }[] }): ReactNode {
  return (
    <CardList>
      {items.map(({ title, body }) => (
        <Column key={title} accessible style={styles.item}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {body}
          </Text>
        </Column>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
