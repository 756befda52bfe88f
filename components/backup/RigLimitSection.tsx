import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPONENT_ICONS } from '@/components/rig/componentIcons';
import { ActionRow } from '@/components/ui/ActionRow';
import { CardList } from '@/components/ui/CardList';
import { Hint } from '@/components/ui/Hint';
import { Info } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import type { Rig } from '@/src/data/schemas/rig';

/** The way forward when saved rigs take the slots that the file needs. An import itself never deletes a rig. */
export function RigLimitSection({ savedRigs }: { savedRigs: readonly Rig[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('import.makeRoom')}>
      <Hint icon={Info} text={t('import.makeRoomBody')} />
      <CardList>
        {savedRigs.map(({ id, name, components }) => (
          <ActionRow
            key={id}
            icon={COMPONENT_ICONS.case}
            title={name}
            subtitle={t('format.components', { count: components.length })}
            onPress={() => router.navigate(`/rigs/${id}`)}
          />
        ))}
      </CardList>
    </Section>
  );
}
