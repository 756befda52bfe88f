import type { ReactNode } from 'react';

import { RigEditor } from '@/components/rig/editor/RigEditor';

export default function NewRigRoute(): ReactNode {
  return <RigEditor />;
}
