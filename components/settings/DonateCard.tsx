import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { CircleAlert, CloudOff, Heart, Info } from '@/components/ui/icons';
import { Grid, Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { DonationResult } from '@/src/data/services/types';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useDonations } from '@/src/hooks/useDonations';

import { DonationTierButton } from './DonationTierButton';

const RESULT_STYLES = {
  ok: { icon: Heart, color: 'met' },
  cancelled: { icon: Info, color: 'textMuted' },
  failed: { icon: CircleAlert, color: 'notMet' },
  unavailable: { icon: CloudOff, color: 'text' },
} as const;

function DonationStatus({ status }: DonationResult): ReactNode {
  const { t } = useTranslation();
  const message = t(`donate.result.${status}`);
  useAnnouncement(message);
  return <Hint role="alert" {...RESULT_STYLES[status]} text={message} />;
}

export function DonateCard(): ReactNode {
  const { t } = useTranslation();
  const { tiersResult, loadTiers, isBuying, purchaseStatus, buyTier } = useDonations();
  return (
    <Card isPadded>
      <Text variant="caption" color="textMuted">
        {t('donate.body')}
      </Text>
      {tiersResult === null && (
        <Row gap="sm">
          <Spinner />
          <Text variant="caption" color="textMuted">
            {t('donate.loading')}
          </Text>
        </Row>
      )}
      {tiersResult?.status === 'unavailable' && (
        <>
          <DonationStatus status="unavailable" />
          <Button variant="secondary" label={t('common.retry')} onPress={loadTiers} />
        </>
      )}
      {tiersResult?.status === 'ok' && (
        <Grid minColumnWidth={76}>
          {tiersResult.tiers.map((tier) => (
            <DonationTierButton
              key={tier.id}
              tier={tier}
              isBuying={isBuying}
              onPress={() => buyTier(tier.id)}
            />
          ))}
        </Grid>
      )}
      {purchaseStatus && <DonationStatus status={purchaseStatus} />}
    </Card>
  );
}
