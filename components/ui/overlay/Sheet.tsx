import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import { MAX_BAR_FONT_SCALE, radius, spacing, TOP_BAR_HEIGHT } from '@/src/data/themes';
import { useWindowSize } from '@/src/hooks/useWindowSize';

import { IconButton } from '../IconButton';
import { X } from '../icons';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { Overlay, type OverlayProps } from './Overlay';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 220 };

interface SheetProps extends OverlayProps {
  /** Fills the screen; `children` then bring their own scroll view. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  /** A swipe closes the sheet before `onClose` can ask, so a form with changes turns it off. */
  canSwipeToClose?: boolean;
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

export function Sheet({
  title,
  onClose,
  isFullHeight,
  canSwipeToClose = true,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isShort, isSmallPhone } = useWindowSize();
  const header = (
    <Row role="toolbar" gap="md" justify="space-between" style={styles.header}>
      <Text
        role="heading"
        variant={isSmallPhone ? 'subtitle' : 'title'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <Overlay title={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={null}
        handleComponent={Handle}
        // On Android the sheet's own drag would take every gesture from a keyboard-aware scroll view.
        enableContentPanningGesture={!isFullHeight}
        enableDynamicSizing={!isFullHeight}
        overDragResistanceFactor={0}
        enablePanDownToClose={canSwipeToClose}
        keyboardBlurBehavior="restore"
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + (isShort ? spacing.xs : TOP_BAR_HEIGHT)}
        onClose={onClose}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        {isFullHeight ? (
          <Column fill style={{ paddingBottom: insets.bottom }}>
            {header}
            {children}
          </Column>
        ) : (
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            {header}
            <Column gap="md" style={styles.content}>
              {children}
            </Column>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginVertical: 10 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
