import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Check } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { THEME_NAMES, type ThemeName } from '@/src/data/schemas/settings';
import { GRADIENTS, radius, spacing } from '@/src/data/themes';

const MIN_FOUR_COLUMN_WIDTH = 320;

export function ThemeSwatches({
  value,
  onChange,
}: {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  return (
    <Row role="radiogroup" aria-label={t('settings.theme')} wrap align="flex-start" style={styles.swatches}>
      {THEME_NAMES.map((themeName) => {
        const isSelected = themeName === value;
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(themeName)}
            style={[styles.option, { flexBasis: isNarrow ? '50%' : '25%' }]}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>
              <LinearGradient
                colors={GRADIENTS[themeName]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.swatch}
              >
                {isSelected && <Icon icon={Check} color="onGradient" size={32} />}
              </LinearGradient>
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
            >
              {t(`settings.themeName.${themeName}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -spacing.xs, rowGap: spacing.sm },
  option: { flexGrow: 1, gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.card },
  swatch: { height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: spacing.lg },
});
