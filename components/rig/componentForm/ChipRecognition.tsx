import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipButton } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Hint';
import { Check, CircleQuestionMark } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { getChipName } from '@/src/utils/catalog/match/identifyChip';
import { listPossibleModels } from '@/src/utils/catalog/match/listPossibleModels';
import { identifyComponent } from '@/src/utils/rig/identifyComponent';

interface ChipRecognitionProps {
  type: ChipType;
  name: string;
  manufacturer?: string;
  onPick: (variant: ChipEntry) => void;
}

/** Shows which catalog part a typed CPU or GPU is, and asks when it could be several. */
export function ChipRecognition({ type, name, manufacturer = '', onPick }: ChipRecognitionProps): ReactNode {
  const { t } = useTranslation();
  if (name.trim() === '') return null;

  const variants = listPossibleModels(identifyComponent({ type, name, manufacturer }));
  if (variants.length === 0) return <Hint icon={CircleQuestionMark} text={t('componentForm.unrecognized')} />;
  if (variants.length === 1)
    return (
      <Hint icon={Check} color="met" text={t('componentForm.recognized', { name: getChipName(variants) })} />
    );
  return (
    <>
      <Hint icon={CircleQuestionMark} text={t('componentForm.whichVariant')} />
      <Row wrap gap="sm">
        {variants.map((variant) => (
          <ChipButton key={variant.name} label={variant.name} onPress={() => onPick(variant)} />
        ))}
      </Row>
    </>
  );
}
