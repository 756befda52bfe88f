import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ChevronRight } from './icons';

export function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textMuted" />;
}
