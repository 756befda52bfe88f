import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RigSelector } from '@/components/comparison/RigSelector';
import { TierResults } from '@/components/comparison/TierResults';
import { VerdictBanner } from '@/components/comparison/VerdictBanner';
import { RequirementTiers } from '@/components/profile/RequirementTiers';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Info, Pencil, Share2 } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { TextList } from '@/components/ui/TextList';
import { selectProfile } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useComparedRig, useComparison } from '@/src/hooks/useComparison';
import { useSharing } from '@/src/hooks/useSharing';
import { formatComparisonText } from '@/src/utils/share/formatComparisonText';

export default function ComparisonRoute(): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useSharing();
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useAppSelector((state) => selectProfile(state, profileId));
  const rig = useComparedRig();
  const comparison = useComparison(rig, profile);
  if (!profile) return <NotFoundScreen />;

  const header = (
    <TopBar title={profile.title}>
      <IconButton
        icon={Pencil}
        label={t('profileEditor.editTitle')}
        onPress={() => router.navigate(`/profiles/${profileId}/edit`)}
      />
      {rig && comparison && (
        <IconButton
          icon={Share2}
          label={t('comparison.shareResult')}
          onPress={() => shareText(formatComparisonText(profile, rig.name, comparison, t))}
        />
      )}
    </TopBar>
  );

  return (
    <Screen header={header}>
      <ScreenScroll>
        {comparison && <VerdictBanner comparison={comparison} />}
        <RigSelector />
        {rig && comparison ? (
          <TierResults comparison={comparison} rigId={rig.id} profileId={profileId} />
        ) : (
          <RequirementTiers profile={profile} />
        )}
        {profile.notes !== '' && (
          <TextList items={[{ title: t('comparison.notChecked'), body: profile.notes }]} />
        )}
        {comparison && <Hint icon={Info} text={t('comparison.estimate')} />}
      </ScreenScroll>
    </Screen>
  );
}
