import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Rig } from '@/src/data/schemas/rig';
import { getTotalGb, TOTAL_TYPES } from '@/src/utils/rig/totals';

export function RigTotals({ rig }: { rig: Rig }): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid>
      {TOTAL_TYPES.map((type) => {
        const totalGb = getTotalGb(rig.components, type);
        return (
          <Card key={type} accessible style={styles.card}>
            {totalGb === null ? (
              <Text variant="title" color="textMuted">
                –
              </Text>
            ) : (
              <Text variant="title">
                {t('format.number', { value: totalGb })}{' '}
                <Text variant="caption" color="textMuted">
                  {t('unit.gb')}
                </Text>
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              {t(`rig.total.${type}`)}
            </Text>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 10 } });
