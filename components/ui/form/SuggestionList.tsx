import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing } from '@/src/data/themes';
import { splitHighlights } from '@/src/utils/catalog/search/splitHighlights';

import { CardList } from '../CardList';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROW_COUNT_ABOVE_KEYBOARD = 3;

export interface Suggestion {
  name: string;
  detail?: string;
}

interface SuggestionListProps<Item> {
  query: string;
  suggestions: readonly Item[];
  onPick: (suggestion: Item) => void;
}

function HighlightedName({ name, query }: { name: string; query: string }): ReactNode {
  return (
    <Text>
      {splitHighlights(name, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="bodyStrong" color="accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function SuggestionList<Item extends Suggestion>({
  query,
  suggestions,
  onPick,
}: SuggestionListProps<Item>): ReactNode {
  const { colors } = useTheme();
  return (
    <CardList
      initialRowCount={ROW_COUNT_ABOVE_KEYBOARD}
      style={{ borderRadius: radius.control, backgroundColor: colors.background }}
    >
      {suggestions.map((suggestion, index) => (
        // Index keys let a keystroke update the rows instead of remounting them.
        <Touchable
          key={index}
          aria-label={[suggestion.name, suggestion.detail].filter(Boolean).join(', ')}
          onPress={() => onPick(suggestion)}
          style={styles.row}
        >
          <HighlightedName name={suggestion.name} query={query} />
          <Text variant="caption" color="textMuted" align="right" style={styles.detail}>
            {suggestion.detail}
          </Text>
        </Touchable>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  detail: { flexShrink: 0, maxWidth: '42%' },
});
