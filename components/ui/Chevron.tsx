import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textMuted" />;
}
