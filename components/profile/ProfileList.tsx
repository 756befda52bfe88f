import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LibrarySummary } from '@/components/comparison/LibrarySummary';
import { RigSelector } from '@/components/comparison/RigSelector';
import { UpgradeAdviceLink } from '@/components/comparison/UpgradeAdviceLink';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/layout';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import { spacing } from '@/src/data/themes';
import { useComparedRig, useComparisons } from '@/src/hooks/useComparison';

import { ProfileRow } from './ProfileRow';

interface ProfileListProps {
  profiles: readonly RequirementProfile[];
  isSearching: boolean;
  isFull: boolean;
  onOpenMenu: (profile: RequirementProfile) => void;
}

export function ProfileList({ profiles, isSearching, isFull, onOpenMenu }: ProfileListProps): ReactNode {
  const { t } = useTranslation();
  const rig = useComparedRig();
  const comparisons = useComparisons(rig, profiles);
  return (
    <ScreenList
      data={profiles}
      initialNumToRender={6}
      renderItem={({ item, index }) => (
        <ProfileRow
          profile={item}
          comparison={comparisons[index]}
          isFirst={index === 0}
          isLast={index === profiles.length - 1}
          onOpenMenu={onOpenMenu}
        />
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <RigSelector />
          {rig && !isSearching && (
            <LibrarySummary comparisons={comparisons}>
              <UpgradeAdviceLink comparisons={comparisons} />
            </LibrarySummary>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          title={t('profiles.noMatchTitle')}
          body={t(isFull ? 'profiles.noMatchFull' : 'profiles.noMatchBody')}
        >
          <IconTile icon={SearchX} size={64} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
