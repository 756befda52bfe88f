import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardRow, type RowPosition } from '@/components/ui/Card';
import { FormList } from '@/components/ui/form/FormList';
import { Hint } from '@/components/ui/Hint';
import { Info, TrendingUp } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/layout';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/src/data/themes';
import type { VerdictChange } from '@/src/hooks/useUpgradePreview';

import { VerdictBadge } from './StatusBadge';

function ChangeRow({ title, before, after, isFirst, isLast }: VerdictChange & RowPosition): ReactNode {
  const { t } = useTranslation();
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Column accessible gap="xs" style={styles.row}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{title}</Text>
          <VerdictBadge verdict={after} />
        </Row>
        <Text variant="caption" color="textMuted">
          {t('upgrade.previousVerdict', { verdict: t(`verdict.${before}`) })}
        </Text>
      </Column>
    </CardRow>
  );
}

interface VerdictChangesProps {
  changes: readonly VerdictChange[];
  hasUpgrade: boolean;
  header: ReactElement;
}

/** The upgrade screen's scrolling content: `header`, then each game whose verdict would change. */
export function VerdictChanges({ changes, hasUpgrade, header }: VerdictChangesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormList
      data={changes}
      initialNumToRender={4}
      renderItem={({ item, index }) => (
        <ChangeRow {...item} isFirst={index === 0} isLast={index === changes.length - 1} />
      )}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <SectionTitle title={t('upgrade.changes')} />
        </Column>
      }
      ListEmptyComponent={
        <Card>
          <Column gap="sm" align="center" style={styles.row}>
            <IconTile icon={TrendingUp} />
            <Text variant="caption" color="textMuted" align="center">
              {t(hasUpgrade ? 'upgrade.noChanges' : 'upgrade.prompt')}
            </Text>
          </Column>
        </Card>
      }
      ListFooterComponent={<Hint icon={Info} text={t('upgrade.previewOnly')} style={styles.footer} />}
    />
  );
}

const styles = StyleSheet.create({ row: { padding: 14 }, footer: { marginTop: spacing.md } });
