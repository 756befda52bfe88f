import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPONENT_ICONS } from '@/components/rig/componentIcons';
import { CardList } from '@/components/ui/CardList';
import { Hint } from '@/components/ui/Hint';
import { Info } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { type RequirementProfile, TIER_NAMES } from '@/src/data/schemas/profile';
import { getTier } from '@/src/utils/comparison/compareProfile';
import { formatTierRows } from '@/src/utils/format/formatRequirement';

/** The requirements as entered, for when there is no rig to compare them with. */
export function RequirementTiers({ profile }: { profile: RequirementProfile }): ReactNode {
  const { t } = useTranslation();
  const tiers = TIER_NAMES.map((name) => ({ name, rows: formatTierRows(getTier(profile, name), t) })).filter(
    ({ rows }) => rows.length > 0,
  );
  if (tiers.length === 0) return <Hint icon={Info} text={t('profiles.noRequirements')} />;
  return tiers.map(({ name, rows }) => (
    <Section key={name} title={t(`tier.${name}`)}>
      <CardList>
        {rows.map(({ key, text }) => (
          <ListRow key={key} icon={COMPONENT_ICONS[key]} overline={t(`componentType.${key}`)} title={text} />
        ))}
      </CardList>
    </Section>
  ));
}
