import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileList } from '@/components/profile/ProfileList';
import { ProfileListHeader } from '@/components/profile/ProfileListHeader';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { Gauge, Plus } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { FooterAction } from '@/components/ui/screen/FooterAction';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { selectProfiles } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { LIMITS } from '@/src/data/schemas/limits';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import { useProfileSearch } from '@/src/hooks/useProfileSearch';

export default function ProfileListRoute(): ReactNode {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const [query, setQuery] = useState<string | null>(null);
  const [menuProfile, setMenuProfile] = useState<RequirementProfile | null>(null);
  const matchingProfiles = useProfileSearch(profiles, query);
  const isEmpty = profiles.length === 0;
  const isFull = profiles.length >= LIMITS.profileCount;

  return (
    <Screen
      header={
        isEmpty ? (
          <TopBar title={t('profiles.title')} />
        ) : (
          <ProfileListHeader query={query} onChangeQuery={setQuery} />
        )
      }
      footer={
        <FooterAction
          icon={Plus}
          label={t('profiles.add')}
          disabled={isFull}
          note={isFull && t('saveError.profile_limit', { limit: LIMITS.profileCount })}
          onPress={() => router.navigate('/profiles/new')}
        />
      }
      overlay={menuProfile && <ProfileMenu profile={menuProfile} onClose={() => setMenuProfile(null)} />}
    >
      {isEmpty ? (
        <ScreenScroll>
          <EmptyState title={t('profiles.emptyTitle')} body={t('profiles.emptyBody')}>
            <IconTile icon={Gauge} size={88} />
          </EmptyState>
        </ScreenScroll>
      ) : (
        <ProfileList
          profiles={matchingProfiles}
          isSearching={query !== null}
          isFull={isFull}
          onOpenMenu={setMenuProfile}
        />
      )}
    </Screen>
  );
}
