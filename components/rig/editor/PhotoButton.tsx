import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ImagePlus, Pencil } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { RigDraft } from '@/src/data/schemas/rigDraft';
import { radius, spacing } from '@/src/data/themes';
import { type Action, usePendingAction } from '@/src/hooks/usePendingAction';
import { usePhotoUri } from '@/src/hooks/usePhotoUri';

import { RigArt } from '../art/RigArt';

export function PhotoButton({ draft, onPress }: { draft: RigDraft; onPress: Action }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run } = usePendingAction(onPress);
  const photoUri = usePhotoUri(draft.photoFileName);

  if (photoUri) {
    return (
      <Touchable aria-label={t('photo.change')} aria-busy={draft.isPickingPhoto} onPress={run}>
        <RigArt rigName={draft.name} photoUri={photoUri} illustrationHeight={64} style={styles.frame} />
        <View style={styles.badge}>
          <IconTile icon={Pencil} size={28} isBusy={draft.isPickingPhoto} />
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-busy={draft.isPickingPhoto}
      onPress={run}
      style={[styles.frame, styles.empty, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {draft.isPickingPhoto ? <Spinner /> : <Icon icon={ImagePlus} color="accent" />}
      <Text variant="captionStrong" color="accent" align="center">
        {t('photo.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: 96, minHeight: 72, borderRadius: radius.control },
  empty: {
    maxWidth: '36%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
