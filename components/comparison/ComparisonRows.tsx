import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPONENT_ICONS } from '@/components/rig/componentIcons';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/src/data/themes';
import type { ComparisonReason, ComparisonRow } from '@/src/utils/comparison/types';
import { formatActual, formatRemark, formatRequired } from '@/src/utils/format/formatComparison';

import { RatioBar } from './RatioBar';
import { StatusBadge } from './StatusBadge';

/** Reasons that the user resolves in the rig editor. */
const RIG_REASON_CODES: readonly ComparisonReason['code'][] = [
  'missing_part',
  'missing_capacity',
  'unrecognized_part',
  'ambiguous_variant',
];

function ResultRow({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const remark = formatRemark(row, t);
  return (
    <Column accessible style={styles.row}>
      <Row wrap gap="sm" justify="space-between">
        <Row style={styles.part}>
          <Icon icon={COMPONENT_ICONS[row.key]} color="textMuted" />
          <Column style={styles.partText}>
            <Text variant="caption" color="textMuted">
              {t(`componentType.${row.key}`)}
            </Text>
            <Text variant="bodyStrong">{formatActual(row, t)}</Text>
          </Column>
        </Row>
        <StatusBadge status={row.status} label={t(`status.${row.status}`)} />
      </Row>
      {(row.ratio !== null || row.status !== 'unknown') && <RatioBar row={row} />}
      <Text variant="caption" color="textMuted">
        {formatRequired(row, t)}
      </Text>
      {remark ? (
        <Text variant="caption" color={row.status === 'not_met' ? 'notMet' : 'text'}>
          {remark}
        </Text>
      ) : null}
    </Column>
  );
}

export function ComparisonRows({
  rows,
  rigId,
  profileId,
}: {
  rows: readonly ComparisonRow[];
  rigId: string;
  profileId: string;
}): ReactNode {
  const { t } = useTranslation();
  const needsRigEdit = rows.some(({ reason }) => reason && RIG_REASON_CODES.includes(reason.code));
  const needsProfileEdit = rows.some(({ reason }) => reason?.code === 'unrecognized_requirement');
  return (
    <CardList>
      {rows.map((row) => (
        <ResultRow key={row.key} row={row} />
      ))}
      {needsRigEdit && (
        <Button variant="link" label={t('rig.edit')} onPress={() => router.navigate(`/rigs/${rigId}/edit`)} />
      )}
      {needsProfileEdit && (
        <Button
          variant="link"
          label={t('profileEditor.editTitle')}
          onPress={() => router.navigate(`/profiles/${profileId}/edit`)}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  part: { flexShrink: 1, gap: 10 },
  partText: { flexShrink: 1 },
});
