import { Check, CircleQuestionMark, type IconData, X } from '@/components/ui/icons';
import type { ColorName } from '@/src/data/themes';
import type { ComparisonStatus } from '@/src/utils/comparison/types';

export const STATUS_STYLES: Record<ComparisonStatus, { icon: IconData; color: ColorName }> = {
  met: { icon: Check, color: 'met' },
  not_met: { icon: X, color: 'notMet' },
  unknown: { icon: CircleQuestionMark, color: 'unknown' },
};
