import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { ArrowDownUp, Check } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { Section } from '@/src/data/schemas/component';
import type { DraftComponent } from '@/src/data/schemas/rigDraft';
import type { ChangeDraft } from '@/src/hooks/useRigDraft';

import { DraftComponentRow } from './DraftComponentRow';

interface DraftComponentListProps {
  section: Section;
  components: readonly DraftComponent[];
  changeDraft: ChangeDraft;
  onEdit: (component: DraftComponent) => void;
}

export const DraftComponentList = memo(function DraftComponentList({
  section,
  components,
  changeDraft,
  onEdit,
}: DraftComponentListProps): ReactNode {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const rows = components.filter((component) => component.section === section);

  if (rows.length === 0) {
    return (
      <Card isPadded>
        <Text color="textMuted" align="center">
          {t(`rigEditor.empty.${section}`)}
        </Text>
      </Card>
    );
  }
  return (
    <CardList>
      {rows.map((component, index) => (
        <DraftComponentRow
          key={component.id}
          component={component}
          isReordering={isReordering}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          changeDraft={changeDraft}
          onEdit={onEdit}
        />
      ))}
      {rows.length > 1 && (
        <Button
          variant="link"
          icon={isReordering ? Check : ArrowDownUp}
          label={t(isReordering ? 'common.done' : 'rigEditor.reorder')}
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
    </CardList>
  );
});
