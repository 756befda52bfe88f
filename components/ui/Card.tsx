import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type ColorName, radius, spacing } from '@/src/data/themes';

import { createThemedStyles } from './createThemedStyles';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  borderColor?: ColorName;
}

export function Card({ isPadded, borderColor, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        styles.clipped,
        isPadded && styles.padded,
        borderColor && { borderColor: colors[borderColor] },
        style,
      ]}
      {...props}
    />
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Only the first and last round their corners, so the rows read as one card. */
export function CardRow({
  isFirst,
  isLast,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & RowPosition): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom, style]}>
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  clipped: { overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
