import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '@/src/data/themes';
import { typography } from '@/src/data/typography';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useWindowSize } from '@/src/hooks/useWindowSize';

import { IconButton } from '../IconButton';
import { ChevronLeft, X } from '../icons';
import { Column, Row } from '../layout';
import { Text } from '../Text';

const LONG_TITLE_LENGTH = 20;

interface TopBarProps {
  title?: string;
  /** The control that leaves the screen; `none` marks a root screen. */
  exit?: 'back' | 'close' | 'none';
}

function ExitButton({ exit }: { exit: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon={exit === 'back' ? ChevronLeft : X} label={t(`common.${exit}`)} onPress={goBack} />;
}

/** `children` are the trailing actions. */
export function TopBar({ title = '', exit = 'back', children }: PropsWithChildren<TopBarProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const titleVariant =
    useWindowSize().isSmallPhone || title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'title';
  return (
    <Row role="toolbar" gap="sm" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      {exit !== 'none' && <ExitButton exit={exit} />}
      <Column fill justify="center" style={[styles.title, exit !== 'none' && styles.indentedTitle]}>
        {title ? (
          <Text
            role="heading"
            variant={exit === 'none' ? 'display' : titleVariant}
            style={exit === 'none' && styles.appName}
            maxFontSizeMultiplier={exit === 'none' ? 1 : MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
  title: { minHeight: TOUCH_TARGET_SIZE },
  // The name is Latin in every language, so it keeps the app's font.
  appName: { fontFamily: typography.display.fontFamily, fontWeight: 'normal' },
  indentedTitle: { paddingLeft: spacing.xs },
});
