import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipButton } from '@/components/ui/Chip';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import type { ComponentType } from '@/src/data/schemas/component';

const MAX_CHIP_COUNT = 5;

export function AddNextChips({
  types,
  onAdd,
}: {
  types: readonly ComponentType[];
  onAdd: (type: ComponentType) => void;
}): ReactNode {
  const { t } = useTranslation();
  if (types.length === 0) return null;
  return (
    <Section title={t('rigEditor.addNext')}>
      <Row wrap gap="sm">
        {types.slice(0, MAX_CHIP_COUNT).map((type) => {
          const label = t(`componentType.${type}`);
          return (
            <ChipButton
              key={type}
              icon={Plus}
              label={label}
              accessibilityLabel={t('rigEditor.addType', { type: label })}
              onPress={() => onAdd(type)}
            />
          );
        })}
      </Row>
    </Section>
  );
}
