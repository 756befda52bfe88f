import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { selectWidgetRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { Rig } from '@/src/data/schemas/rig';
import { spacing } from '@/src/data/themes';
import { usePhotoUri } from '@/src/hooks/usePhotoUri';
import { formatDate, joinDetails } from '@/src/utils/format/formatValues';

import { RigTotals } from './RigTotals';
import { RigArt } from '../art/RigArt';

export const ART_HEIGHT = 244;

export function RigHeader({ rig }: { rig: Rig }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photoUri = usePhotoUri(rig.photoFileName);
  const isWidgetRig = useAppSelector(selectWidgetRig)?.id === rig.id;
  return (
    <Column gap="md" style={styles.header}>
      <RigArt
        rigName={rig.name}
        photoUri={photoUri}
        illustrationHeight={198}
        style={[styles.art, { height: insets.top + ART_HEIGHT }]}
      />
      <Column>
        <Text role="heading" variant="display">
          {rig.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            t('rig.updated', { date: formatDate(rig.updatedAt, t) }),
            isWidgetRig && t('rig.shownOnWidget'),
          ])}
        </Text>
      </Column>
      {rig.components.length > 0 && <RigTotals rig={rig} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  art: { justifyContent: 'flex-end', marginHorizontal: -spacing.lg },
});
