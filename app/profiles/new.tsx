import type { ReactNode } from 'react';

import { ProfileEditor } from '@/components/profile/editor/ProfileEditor';

export default function NewProfileRoute(): ReactNode {
  return <ProfileEditor />;
}
