import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RigEditor } from '@/components/rig/editor/RigEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { selectRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';

export default function EditRigRoute(): ReactNode {
  const { rigId } = useLocalSearchParams<{ rigId: string }>();
  const rig = useAppSelector((state) => selectRig(state, rigId));
  return rig ? <RigEditor savedRig={rig} /> : <NotFoundScreen />;
}
