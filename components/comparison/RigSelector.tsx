import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionCard } from '@/components/ui/ActionRow';
import { Hint } from '@/components/ui/Hint';
import { PcCase, Plus } from '@/components/ui/icons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { selectRigs } from '@/context/store/documentSlice';
import { useAppDispatch, useAppSelector } from '@/context/store/hooks';
import { comparedRigSelected } from '@/context/store/sessionSlice';
import { spacing } from '@/src/data/themes';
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
  if (rigs.length === 1)
    return <Hint icon={PcCase} text={t('profiles.checkedAgainst', { name: rig.name })} style={styles.hint} />;
  return (
    <SegmentedControl
      label={t('profiles.rig')}
      options={rigs.map(({ id, name }) => ({ value: id, label: name }))}
      value={rig.id}
      onChange={(rigId) => dispatch(comparedRigSelected(rigId))}
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs } });
