import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';

import type { ColorName } from '@/src/data/themes';
import type { ComparisonStatus } from '@/src/utils/comparison/types';

export const STATUS_STYLES: Record<ComparisonStatus, { icon: LucideIcon; color: ColorName }> = {
  met: { icon: Check, color: 'met' },
  not_met: { icon: X, color: 'notMet' },
  unknown: { icon: CircleQuestionMark, color: 'unknown' },
};
