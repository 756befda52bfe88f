import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { ComponentType } from '@/src/data/schemas/component';

import { COMPONENT_ICONS } from '../componentIcons';

export function SpecLine({ type, value }: { type: ComponentType; value: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <InlineIcon icon={COMPONENT_ICONS[type]} color="accent" size={16} />
      <Text variant="detail" color={value ? 'text' : 'textMuted'} numberOfLines={2}>
        {value ?? t('home.notAdded')}
      </Text>
    </Row>
  );
}
