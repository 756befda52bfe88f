import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { type Component, SECTIONS } from '@/src/data/schemas/component';
import { useSharing } from '@/src/hooks/useSharing';
import { formatComponentDetail } from '@/src/utils/format/formatComponent';
import { joinDetails } from '@/src/utils/format/formatValues';
import { getFullName } from '@/src/utils/rig/identifyComponent';

import { COMPONENT_ICONS } from '../componentIcons';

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
      {sections.map((section) => (
        <Section key={section} title={t(`section.${section}`)}>
          <CardList>
            {components
              .filter((component) => component.section === section)
              .map((component) => (
                <ComponentRow key={component.id} component={component} />
              ))}
          </CardList>
        </Section>
      ))}
      <Hint icon={Copy} text={t('rig.copyHint')} />
    </>
  );
});
