import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { TrendingUp } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import type { ProfileComparison } from '@/src/utils/comparison/types';

import { VerdictBadge } from './StatusBadge';

interface VerdictChangesProps {
  profiles: readonly RequirementProfile[];
  currentComparisons: readonly ProfileComparison[];
  upgradedComparisons: readonly ProfileComparison[];
  hasUpgrade: boolean;
}

export const VerdictChanges = memo(function VerdictChanges({
  profiles,
  currentComparisons,
  upgradedComparisons,
  hasUpgrade,
}: VerdictChangesProps): ReactNode {
  const { t } = useTranslation();
  const changes = profiles.flatMap(({ id, title }, index) => {
    const before = currentComparisons[index]?.verdict;
    const after = upgradedComparisons[index]?.verdict;
    return before && after && before !== after ? { id, title, before, after } : [];
  });

  return (
    <Section title={t('upgrade.changes')}>
      <CardList>
        {changes.length === 0 && (
          <Column gap="sm" align="center" style={styles.row}>
            <IconTile icon={TrendingUp} />
            <Text variant="caption" color="textMuted" align="center">
              {t(hasUpgrade ? 'upgrade.noChanges' : 'upgrade.prompt')}
            </Text>
          </Column>
        )}
        {changes.map(({ id, title, before, after }) => (
          <Column key={id} accessible gap="xs" style={styles.row}>
            <Row wrap gap="xs" justify="space-between">
              <Text variant="bodyStrong">{title}</Text>
              <VerdictBadge verdict={after} />
            </Row>
            <Text variant="caption" color="textMuted">
              {t('upgrade.previousVerdict', { verdict: t(`verdict.${before}`) })}
            </Text>
          </Column>
        ))}
      </CardList>
    </Section>
  );
});

const styles = StyleSheet.create({ row: { padding: 14 } });
