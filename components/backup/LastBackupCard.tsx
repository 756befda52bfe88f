import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Shield, ShieldAlert, ShieldCheck, TriangleAlert } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Settings } from '@/src/data/schemas/settings';
import { isBackupVerified } from '@/src/utils/backup/isBackupVerified';
import { formatDateTime, joinDetails } from '@/src/utils/format/formatValues';

export function LastBackupCard({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const { lastBackupAt, lastBackupMethod, lastBackupScope, hasChangedSinceBackup } = settings;
  const isVerified = isBackupVerified(settings);
  const unverifiedIcon = lastBackupAt ? Shield : ShieldAlert;
  const details = joinDetails([
    lastBackupMethod && t(`backup.method.${lastBackupMethod}`),
    lastBackupScope && t(`backup.scope.${lastBackupScope}`),
  ]);

  return (
    <Card isPadded accessible>
      <Row gap="md">
        <IconTile
          icon={isVerified ? ShieldCheck : unverifiedIcon}
          color={isVerified ? 'met' : 'textMuted'}
          size={52}
        />
        <Column fill>
          <Text variant="caption" color="textMuted">
            {t('backup.last')}
          </Text>
          <Text variant="title">{lastBackupAt ? formatDateTime(lastBackupAt, t) : t('backup.never')}</Text>
          <Text variant="caption" color="textMuted">
            {details || t('backup.neverHint')}
          </Text>
        </Column>
      </Row>
      {lastBackupAt !== null && hasChangedSinceBackup && (
        <Hint icon={TriangleAlert} color="text" text={t('backup.changedSince')} />
      )}
    </Card>
  );
}
