import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardRow, type RowPosition } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { Component } from '@/src/data/schemas/component';
import { spacing } from '@/src/data/themes';
import { useSharing } from '@/src/hooks/useSharing';
import { formatComponentDetail } from '@/src/utils/format/formatComponent';
import { joinDetails } from '@/src/utils/format/formatValues';
import { getFullName } from '@/src/utils/rig/identifyComponent';

import { COMPONENT_ICONS } from '../componentIcons';

/** Takes a component's fields as props, because a save recreates the object even when no field changes. */
export const ComponentRow = memo(function ComponentRow({
  isFirst,
  isLast,
  ...component
}: Component & RowPosition): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useSharing();

  function handlePress(): void {
    const fullName = getFullName(component);
    void copyText(fullName, t('rig.copiedName', { name: fullName }));
  }

  return (
    <>
      {isFirst && <SectionTitle title={t(`section.${component.section}`)} />}
      <CardRow isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
        <Touchable accessibilityHint={t('common.copy')} onPress={handlePress}>
          <ListRow
            icon={COMPONENT_ICONS[component.type]}
            overline={joinDetails([t(`componentType.${component.type}`), component.manufacturer])}
            title={component.name}
            subtitle={component.notes}
            value={formatComponentDetail(component, t)}
          />
        </Touchable>
      </CardRow>
    </>
  );
});

const styles = StyleSheet.create({ lastRow: { marginBottom: spacing.md } });
