import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Hint';
import { Check, CircleQuestionMark } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { ChipType } from '@/src/data/catalog/types';
import { describeRequirement } from '@/src/utils/comparison/describeRequirement';
import { formatFact } from '@/src/utils/format/formatRequirement';

/** Shows what a comparison will read in a CPU or GPU line, or that it reads nothing. */
export function RequirementRecognition({ type, text }: { type: ChipType; text: string }): ReactNode {
  const { t } = useTranslation();
  if (text.trim() === '') return null;

  const { names, facts, acceptsAnyPart, hasUnrecognizedModel } = describeRequirement(type, text);
  const labels = [...names, ...facts.map((fact) => formatFact(fact, t))];
  if (labels.length === 0 && acceptsAnyPart) labels.push(t('fact.anyPart'));
  if (labels.length === 0)
    return <Hint icon={CircleQuestionMark} text={t('profileEditor.nothingRecognized')} />;

  return (
    <>
      <Row
        wrap
        accessible
        role="group"
        aria-label={t('profileEditor.recognized', { names: labels.join(', ') })}
        style={{ gap: 6 }}
      >
        {labels.map((label, index) => (
          <Fragment key={index}>
            {index > 0 && index < names.length && (
              <Text variant="caption" color="textMuted">
                {t('common.or')}
              </Text>
            )}
            <Chip icon={Check} iconColor="met" label={label} />
          </Fragment>
        ))}
      </Row>
      {hasUnrecognizedModel && <Hint icon={CircleQuestionMark} text={t('profileEditor.modelUnrecognized')} />}
    </>
  );
}
