import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ProfileEditor } from '@/components/profile/editor/ProfileEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { selectProfile } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';

export default function EditProfileRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  // Fixed at mount, so the editor stays on screen while it closes after deleting the profile.
  const [profile] = useState(useAppSelector((state) => selectProfile(state, profileId)));
  return profile ? <ProfileEditor savedProfile={profile} /> : <NotFoundScreen />;
}
