import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { LayoutGrid } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectProfiles } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { Rig } from '@/src/data/schemas/rig';
import { radius } from '@/src/data/themes';
import { useBackgroundComparisons } from '@/src/hooks/useComparison';
import { usePhotoUri } from '@/src/hooks/usePhotoUri';
import { useWindowSize } from '@/src/hooks/useWindowSize';
import { joinDetails } from '@/src/utils/format/formatValues';
import { countGames } from '@/src/utils/profiles/verdicts';
import { getKeySpecs } from '@/src/utils/rig/keySpecs';

import { SpecLine } from './SpecLine';
import { RigArt } from '../art/RigArt';

const CARD_SPEC_TYPES = ['cpu', 'gpu', 'ram'] as const;

function RigStatistics({ rig }: { rig: Rig }): ReactNode {
  const { t } = useTranslation();
  const comparisons = useBackgroundComparisons(rig, useAppSelector(selectProfiles));
  const { isNarrow } = useWindowSize();
  const statistics: string[] = [t('format.components', { count: rig.components.length })];
  if (comparisons.length > 0)
    statistics.push(t('home.runsGames', { met: countGames(comparisons, 'met'), count: comparisons.length }));
  return isNarrow ? statistics.join('\n') : joinDetails(statistics);
}

export const RigCard = memo(function RigCard({
  rig,
  isWidgetRig,
}: {
  rig: Rig;
  isWidgetRig: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const photoUri = usePhotoUri(rig.photoFileName);
  const { isNarrow } = useWindowSize();
  const specs = getKeySpecs(rig.components, t);
  return (
    <Touchable onPress={() => router.navigate(`/rigs/${rig.id}`)}>
      <Card>
        <Row style={styles.body}>
          <RigArt
            rigName={rig.name}
            photoUri={photoUri}
            illustrationHeight={isNarrow ? 76 : 102}
            style={[styles.art, isNarrow && styles.narrowArt]}
          />
          <Column fill gap="xs">
            <Text variant="title" numberOfLines={2}>
              {rig.name}
            </Text>
            {CARD_SPEC_TYPES.map((type) => (
              <SpecLine
                key={type}
                type={type}
                value={specs.find((spec) => spec.type === type)?.[isNarrow ? 'shortValue' : 'value']}
              />
            ))}
          </Column>
        </Row>
        <Divider />
        <Row wrap gap="sm" style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {rig.components.length > 0 ? <RigStatistics rig={rig} /> : t('rig.emptyTitle')}
          </Text>
          <Row gap="sm" style={styles.trailing}>
            {isWidgetRig && (
              <Row gap="xs">
                <Icon icon={LayoutGrid} color="accent" size={14} />
                <Text variant="captionStrong" color="accent">
                  {t('home.widgetBadge')}
                </Text>
              </Row>
            )}
            <Chevron />
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  body: { padding: 10, gap: 14 },
  art: { width: '39%', maxWidth: 156, height: 116, borderRadius: radius.control },
  narrowArt: { width: 84, height: 100 },
  footer: { paddingLeft: 14, paddingRight: 10, paddingVertical: 10 },
  trailing: { marginLeft: 'auto' },
});
