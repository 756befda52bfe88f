import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/src/data/themes';
import type { ComparisonStatus, ProfileComparison } from '@/src/utils/comparison/types';
import { countGames } from '@/src/utils/profiles/verdicts';

import { STATUS_STYLES } from './statusStyles';

const STATUS_ORDER = ['met', 'unknown', 'not_met'] as const;
const MAX_SEGMENT_COUNT = 12;

/** Returns one segment per game while they stay legible, and otherwise one per status. */
function getSegments(
  comparisons: readonly ProfileComparison[],
): { status: ComparisonStatus; gameCount: number }[] {
  return STATUS_ORDER.flatMap((status) => {
    const gameCount = countGames(comparisons, status);
    if (gameCount > 0 && comparisons.length > MAX_SEGMENT_COUNT) return { status, gameCount };
    return Array.from({ length: gameCount }, () => ({ status, gameCount: 1 }));
  });
}

/** How many of the saved games a rig runs; `children` follow the bar. */
export function LibrarySummary({
  comparisons,
  children,
}: PropsWithChildren<{ comparisons: readonly ProfileComparison[] }>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card isPadded>
      <Text role="heading" accessibilityLiveRegion="polite" variant="title">
        {t('profiles.runsGames', { met: countGames(comparisons, 'met'), count: comparisons.length })}
      </Text>
      <Row aria-hidden style={styles.bar}>
        {getSegments(comparisons).map(({ status, gameCount }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flexGrow: gameCount, backgroundColor: colors[STATUS_STYLES[status].color] },
            ]}
          />
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: { minWidth: spacing.sm, height: spacing.sm, borderRadius: spacing.xs },
});
