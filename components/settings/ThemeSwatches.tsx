import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { THEME_NAMES, type ThemeName } from '@/src/data/schemas/settings';
import { GRADIENTS, radius, spacing } from '@/src/data/themes';

export function ThemeSwatches({
  value,
  onChange,
}: {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={t('settings.theme')} wrap align="flex-start">
      {THEME_NAMES.map((themeName) => {
        const isSelected = themeName === value;
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(themeName)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>
              <LinearGradient
                colors={GRADIENTS[themeName]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.swatch}
              >
                {isSelected && <IconTile icon={Check} color="text" size={32} />}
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
  option: { flexGrow: 1, minWidth: '22.5%', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.card },
  swatch: { height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: spacing.lg },
});
