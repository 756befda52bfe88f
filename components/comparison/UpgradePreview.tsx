import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { selectProfiles } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { Rig } from '@/src/data/schemas/rig';
import { useUpgradePreview } from '@/src/hooks/useUpgradePreview';
import { joinDetails } from '@/src/utils/format/formatValues';
import { countGames } from '@/src/utils/profiles/verdicts';

import { LibrarySummary } from './LibrarySummary';
import { VerdictBadge } from './StatusBadge';
import { ChipUpgradeField, RamUpgradeField } from './UpgradeFields';
import { VerdictChanges } from './VerdictChanges';

const CHIP_TYPES = ['gpu', 'cpu'] as const;

/** `profileId` is the game that the user came from; its verdict stays in view. */
export function UpgradePreview({ rig, profileId }: { rig: Rig; profileId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const { input, changeInput, ...results } = useUpgradePreview(rig, profiles);
  const profileIndex = profiles.findIndex(({ id }) => id === profileId);
  const profileComparison = results.upgradedComparisons[profileIndex];

  const header = (
    <>
      <LibrarySummary comparisons={results.upgradedComparisons}>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            rig.name,
            results.hasUpgrade && t('upgrade.before', { met: countGames(results.currentComparisons, 'met') }),
          ])}
        </Text>
        {profileComparison && (
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong">{profiles[profileIndex]?.title}</Text>
            <VerdictBadge verdict={profileComparison.verdict} />
          </Row>
        )}
      </LibrarySummary>
      {CHIP_TYPES.map((type) => (
        <ChipUpgradeField
          key={type}
          type={type}
          rig={rig}
          comparisons={results.currentComparisons}
          value={input[type]}
          onChange={(name) => changeInput({ [type]: name })}
        />
      ))}
      <RamUpgradeField rig={rig} ramGb={input.ramGb} onChange={(ramGb) => changeInput({ ramGb })} />
    </>
  );

  return <VerdictChanges header={header} changes={results.changes} hasUpgrade={results.hasUpgrade} />;
}
