import type { ReactNode } from 'react';

import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { EmptyHomeScreen } from '@/components/rig/home/EmptyHomeScreen';
import { RigListScreen } from '@/components/rig/home/RigListScreen';
import { selectLoadFailure, selectRigs } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';

export default function HomeRoute(): ReactNode {
  const loadFailure = useAppSelector(selectLoadFailure);
  const rigs = useAppSelector(selectRigs);
  if (loadFailure) return <RecoveryScreen failure={loadFailure} />;
  return rigs.length === 0 ? <EmptyHomeScreen /> : <RigListScreen rigs={rigs} />;
}
