import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { CardList } from '@/components/ui/CardList';
import { Hint } from '@/components/ui/Hint';
import { Copy } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { type Component, SECTIONS } from '@/src/data/schemas/component';
import { useSharing } from '@/src/hooks/useSharing';
import { formatComponentDetail } from '@/src/utils/format/formatComponent';
import { joinDetails } from '@/src/utils/format/formatValues';
import { getFullName } from '@/src/utils/rig/identifyComponent';

import { COMPONENT_ICONS } from '../componentIcons';

const VISIBLE_ROW_COUNT = 5;

function ComponentRow({ component }: { component: Component }): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useSharing();
  const fullName = getFullName(component);
  return (
    <Touchable
      accessibilityHint={t('common.copy')}
      onPress={() => void copyText(fullName, t('rig.copiedName', { name: fullName }))}
    >
      <ListRow
        icon={COMPONENT_ICONS[component.type]}
        overline={joinDetails([t(`componentType.${component.type}`), component.manufacturer])}
        title={component.name}
        subtitle={component.notes}
        value={formatComponentDetail(component, t)}
      />
    </Touchable>
  );
}

/** A save recreates every component object, so rows are compared by value. */
const MemoizedComponentRow = memo(ComponentRow, (previous, next) =>
  shallowEqual(previous.component, next.component),
);

export const ComponentSections = memo(function ComponentSections({
  components,
}: {
  components: readonly Component[];
}): ReactNode {
  const { t } = useTranslation();
  const sections = SECTIONS.filter((section) =>
    components.some((component) => component.section === section),
  );
  return (
    <>
      {sections.map((section, index) => (
        <Section key={section} title={t(`section.${section}`)}>
          <CardList initialRowCount={index === 0 ? VISIBLE_ROW_COUNT : 0}>
            {components
              .filter((component) => component.section === section)
              .map((component) => (
                <MemoizedComponentRow key={component.id} component={component} />
              ))}
          </CardList>
        </Section>
      ))}
      <Hint icon={Copy} text={t('rig.copyHint')} />
    </>
  );
});
