import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Hint } from '@/components/ui/Hint';
import { TriangleAlert } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/src/data/themes';
import { formatComponentLabel } from '@/src/utils/format/formatComponent';
import { formatGb } from '@/src/utils/format/formatValues';
import { getFullName } from '@/src/utils/rig/identifyComponent';
import { type ChecklistItem, hasUndecodableName } from '@/src/utils/rig/reportChecklist';
import { getTotalGb } from '@/src/utils/rig/totals';

import { COMPONENT_ICONS } from '../componentIcons';

interface ChecklistRowProps {
  item: ChecklistItem;
  isFull: boolean;
  onChange: (isChecked: boolean) => void;
  onEdit: () => void;
}

function formatOverlap({ isInRig, conflicts }: ChecklistItem, t: TFunction): string | undefined {
  if (isInRig) return t('report.alreadyInRig');
  if (conflicts.length === 0) return undefined;
  const ramGb = getTotalGb(conflicts, 'ram');
  return t('report.replaces', {
    name: ramGb ? formatGb(ramGb, t) : conflicts.map(({ name }) => name).join(', '),
  });
}

export function ChecklistRow({ item, isFull, onChange, onEdit }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const { component, isChecked, conflicts } = item;
  return (
    <>
      <Checkbox
        isChecked={isChecked}
        disabled={isFull && !isChecked && conflicts.length === 0}
        onChange={onChange}
      >
        <ListRow
          icon={COMPONENT_ICONS[component.type]}
          overline={formatComponentLabel(component, t)}
          title={getFullName(component)}
          subtitle={formatOverlap(item, t)}
        />
      </Checkbox>
      {hasUndecodableName(component) && (
        <Row gap="md" style={styles.warning}>
          <Column fill>
            <Hint icon={TriangleAlert} color="notMet" text={t('report.garbledName')} />
          </Column>
          <Button variant="link" label={t('common.edit')} onPress={onEdit} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { paddingLeft: 14, paddingRight: spacing.xs, paddingBottom: spacing.sm },
});
