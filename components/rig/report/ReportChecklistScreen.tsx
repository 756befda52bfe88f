import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Hint } from '@/components/ui/Hint';
import { Check, FileCheck, ShieldCheck } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/layout';
import { DiscardDialog } from '@/components/ui/overlay/DiscardDialog';
import { FooterAction } from '@/components/ui/screen/FooterAction';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { Text } from '@/components/ui/Text';
import type { ComponentInput } from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import type { Rig } from '@/src/data/schemas/rig';
import { useReportChecklist } from '@/src/hooks/useReportChecklist';
import type { SystemReport } from '@/src/utils/reports/types';
import type { ChecklistItem } from '@/src/utils/rig/reportChecklist';

import { ChecklistRow } from './ChecklistRow';
import { SOURCE_NAMES } from './sourceNames';
import { ComponentSheet } from '../componentForm/ComponentSheet';

function ReportSummary({
  report: { format, components },
  isRigFull,
}: {
  report: SystemReport;
  isRigFull: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const source =
    format === 'freeform' ? t('report.foundInList') : t('report.foundIn', { source: SOURCE_NAMES[format] });
  return (
    <Card isPadded>
      <Row gap="md">
        <IconTile icon={FileCheck} color="met" />
        <Column fill>
          <Text role="heading" variant="title">
            {t('report.found', { count: components.length })}
          </Text>
          <Text variant="caption" color="textMuted">
            {isRigFull ? t('report.rigFull') : source}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

interface ReportChecklistScreenProps {
  report: SystemReport;
  savedRig: Rig | undefined;
  onReset: () => void;
}

export function ReportChecklistScreen({ report, savedRig, onReset }: ReportChecklistScreenProps): ReactNode {
  const { t } = useTranslation();
  const { items, checkedCount, isFull, canAdd, discardPrompt, updateItem, addToDraft } = useReportChecklist(
    report,
    savedRig,
  );
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);

  function handleSave(component: ComponentInput): void {
    if (editedItem) updateItem(editedItem, { component });
    setEditedItem(null);
  }

  return (
    <Screen
      header={<TopBar title={t('report.title')} />}
      footer={
        <FooterAction
          icon={Check}
          label={checkedCount > 0 ? t('report.add', { count: checkedCount }) : t('report.addNone')}
          disabled={!canAdd}
          note={isFull && t('rigEditor.componentLimit', { limit: LIMITS.componentCount })}
          onPress={addToDraft}
        />
      }
      overlay={
        <>
          {editedItem && (
            <ComponentSheet
              component={editedItem.component}
              onSave={handleSave}
              onClose={() => setEditedItem(null)}
            />
          )}
          {discardPrompt && <DiscardDialog {...discardPrompt} />}
        </>
      }
    >
      <ScreenScroll>
        <ReportSummary report={report} isRigFull={isFull && checkedCount === 0} />
        <CardList>
          {items.map((item, index) => (
            <ChecklistRow
              key={index}
              item={item}
              isFull={isFull}
              onChange={(isChecked) => updateItem(item, { isChecked })}
              onEdit={() => setEditedItem(item)}
            />
          ))}
        </CardList>
        <Hint icon={ShieldCheck} text={t('report.privacy')} />
        <Button variant="link" label={t('report.useAnother')} onPress={onReset} />
      </ScreenScroll>
    </Screen>
  );
}
