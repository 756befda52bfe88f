import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionCard } from '@/components/ui/ActionRow';
import { Plus } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { SCROLL_CONTENT_STYLE } from '@/components/ui/screen/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { selectWidgetRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { Rig } from '@/src/data/schemas/rig';
import { spacing } from '@/src/data/themes';
import { usePhotoUri } from '@/src/hooks/usePhotoUri';
import { formatDate, joinDetails } from '@/src/utils/format/formatValues';

import { ComponentSections } from './ComponentSections';
import { FloatingBar } from './FloatingBar';
import { RigTotals } from './RigTotals';
import { RigArt } from '../art/RigArt';

const ART_HEIGHT = 244;

/** The rig's art and specs, scrolling beneath a top bar that holds `children`. */
export function RigOverview({ rig, children }: PropsWithChildren<{ rig: Rig }>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photoUri = usePhotoUri(rig.photoFileName);
  const isWidgetRig = useAppSelector(selectWidgetRig)?.id === rig.id;
  const [isArtVisible, setIsArtVisible] = useState(true);
  return (
    <>
      <FloatingBar title={rig.name} isOverArt={isArtVisible}>
        {children}
      </FloatingBar>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsArtVisible(nativeEvent.contentOffset.y < ART_HEIGHT * 0.7)}
      >
        <RigArt
          rigName={rig.name}
          photoUri={photoUri}
          illustrationHeight={198}
          style={[styles.art, { height: insets.top + ART_HEIGHT }]}
        />
        <View style={SCROLL_CONTENT_STYLE}>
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
          <RigTotals rig={rig} />
          {rig.components.length > 0 ? (
            <ComponentSections components={rig.components} />
          ) : (
            <ActionCard
              icon={Plus}
              title={t('rig.emptyTitle')}
              subtitle={t('rig.emptyBody')}
              onPress={() => router.navigate(`/rigs/${rig.id}/edit`)}
            />
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ art: { justifyContent: 'flex-end', marginBottom: spacing.md } });
