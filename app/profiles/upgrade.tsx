import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradePreview } from '@/components/comparison/UpgradePreview';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/screen/Screen';
import { TopBar } from '@/components/ui/screen/TopBar';
import { useComparedRig } from '@/src/hooks/useComparison';

export default function UpgradeRoute(): ReactNode {
  const { t } = useTranslation();
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const rig = useComparedRig();
  if (!rig) return <NotFoundScreen />;
  return (
    <Screen header={<TopBar title={t('upgrade.title')} />}>
      <UpgradePreview rig={rig} profileId={profileId} />
    </Screen>
  );
}
