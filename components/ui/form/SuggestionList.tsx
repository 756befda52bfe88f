import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, radius, spacing } from '@/src/data/themes';
import { useWindowSize } from '@/src/hooks/useWindowSize';
import { splitHighlights } from '@/src/utils/catalog/search/splitHighlights';

import { CardList } from '../CardList';
import { createThemedStyles } from '../createThemedStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROW_COUNT_ABOVE_KEYBOARD = 3;

export interface Suggestion {
  name: string;
}

interface SuggestionOptions<Item> {
  query: string;
  formatDetail?: (suggestion: Item) => string;
  onPick: (suggestion: Item) => void;
}

function SuggestionRow<Item extends Suggestion>({
  suggestion,
  query,
  formatDetail,
  onPick,
}: SuggestionOptions<Item> & { suggestion: Item }): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useWindowSize();
  const detail = formatDetail?.(suggestion);
  return (
    <Touchable
      aria-label={[suggestion.name, detail].filter(Boolean).join(', ')}
      onPress={() => onPick(suggestion)}
      style={[styles.row, !hasLargeText && styles.columns]}
    >
      <Text>
        {splitHighlights(suggestion.name, query).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="bodyStrong" color="accent">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted" style={!hasLargeText && styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function SuggestionList<Item extends Suggestion>({
  suggestions,
  ...options
}: SuggestionOptions<Item> & { suggestions: readonly Item[] }): ReactNode {
  const styles = useStyles();
  return (
    <CardList initialRowCount={ROW_COUNT_ABOVE_KEYBOARD} style={styles.list}>
      {suggestions.map((suggestion, index) => (
        // Index keys let a keystroke update the rows instead of remounting them.
        <SuggestionRow key={index} suggestion={suggestion} {...options} />
      ))}
    </CardList>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { borderRadius: radius.control, backgroundColor: colors.background },
  row: {
    minHeight: CONTROL_HEIGHT - 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  detail: { flexShrink: 0, maxWidth: '42%', textAlign: 'right' },
}));
