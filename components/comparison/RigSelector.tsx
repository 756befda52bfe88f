import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionRow';
import { Plus } from '@/components/ui/icons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { selectRigs } from '@/context/store/documentSlice';
import { useAppDispatch, useAppSelector } from '@/context/store/hooks';
import { comparedRigSelected } from '@/context/store/sessionSlice';
import { useComparedRig } from '@/src/hooks/useComparison';

/** Chooses the rig that every comparison screen uses, or offers to add the first one. */
export function RigSelector(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rigs = useAppSelector(selectRigs);
  const rig = useComparedRig();
  if (!rig) {
    return (
      <ActionCard
        icon={Plus}
        title={t('profiles.noRigTitle')}
        subtitle={t('profiles.noRigBody')}
        onPress={() => router.navigate('/rigs/new')}
      />
    );
  }
  return (
    <SegmentedControl
      label={t('profiles.rig')}
      options={rigs.map(({ id, name }) => ({ value: id, label: name }))}
      value={rig.id}
      onChange={(rigId) => dispatch(comparedRigSelected(rigId))}
    />
  );
}
