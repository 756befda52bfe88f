import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionRow';
import { Plus, TrendingUp } from '@/components/ui/icons';
import { Tabs } from '@/components/ui/Tabs';
import { TIER_NAMES, type TierName } from '@/src/data/schemas/profile';
import type { ProfileComparison } from '@/src/utils/comparison/types';
import { getUnmetKeys } from '@/src/utils/profiles/verdicts';

import { ComparisonRows } from './ComparisonRows';

interface TierResultsProps {
  comparison: ProfileComparison;
  rigId: string;
  profileId: string;
}

export function TierResults({ comparison, rigId, profileId }: TierResultsProps): ReactNode {
  const { t } = useTranslation();
  const [tierName, setTierName] = useState<TierName>(
    comparison.minimum.rows.length === 0 && comparison.recommended ? 'recommended' : 'minimum',
  );
  const tier = comparison[tierName] ?? comparison.minimum;
  const upgradeKey = getUnmetKeys(tier).find((key) => key !== 'storage');

  return (
    <>
      {comparison.recommended && (
        <Tabs
          label={t('profileEditor.tierLabel')}
          options={TIER_NAMES.map((value) => ({ value, label: t(`tier.${value}`) }))}
          value={tierName}
          onChange={setTierName}
        />
      )}
      {tier.rows.length === 0 ? (
        <ActionCard
          icon={Plus}
          title={t('comparison.addRequirements')}
          onPress={() => router.navigate(`/profiles/${profileId}/edit`)}
        />
      ) : (
        <>
          <ComparisonRows rows={tier.rows} rigId={rigId} profileId={profileId} />
          <ActionCard
            icon={TrendingUp}
            title={t('upgrade.title')}
            subtitle={upgradeKey ? t(`upgrade.swap.${upgradeKey}`) : t('upgrade.hint')}
            onPress={() => router.navigate({ pathname: '/profiles/upgrade', params: { profileId } })}
          />
        </>
      )}
    </>
  );
}
