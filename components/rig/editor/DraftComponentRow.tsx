import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { CardRow, type RowPosition } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ArrowDown, ArrowUp } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import type { DraftComponent } from '@/src/data/schemas/rigDraft';
import type { ChangeDraft } from '@/src/hooks/useRigDraft';
import { formatComponentLabel } from '@/src/utils/format/formatComponent';
import { moveComponent } from '@/src/utils/rig/rigDraft';

import { COMPONENT_ICONS } from '../componentIcons';

interface DraftComponentRowProps extends RowPosition {
  component: DraftComponent;
  isReordering: boolean;
  changeDraft: ChangeDraft;
  onEdit: (component: DraftComponent) => void;
}

export const DraftComponentRow = memo(function DraftComponentRow({
  component,
  isReordering,
  isFirst,
  isLast,
  changeDraft,
  onEdit,
}: DraftComponentRowProps): ReactNode {
  const { t } = useTranslation();
  const { name } = component;
  const rowProps = {
    overline: formatComponentLabel(component, t),
    title: name,
  };
  const handleMove = (offset: -1 | 1): void =>
    changeDraft(({ components }) => ({ components: moveComponent(components, component, offset) }));
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      {isReordering ? (
        <ListRow {...rowProps}>
          <Row gap="xs">
            <IconButton
              icon={ArrowUp}
              label={t('rigEditor.moveUp', { name })}
              disabled={isFirst}
              onPress={() => handleMove(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('rigEditor.moveDown', { name })}
              disabled={isLast}
              onPress={() => handleMove(1)}
            />
          </Row>
        </ListRow>
      ) : (
        <ActionRow {...rowProps} icon={COMPONENT_ICONS[component.type]} onPress={() => onEdit(component)} />
      )}
    </CardRow>
  );
});
