import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { BANNER_TINT_WEIGHT, radius, spacing } from '@/src/data/themes';
import { playHaptic } from '@/src/hooks/feedback';
import { useWindowSize } from '@/src/hooks/useWindowSize';
import type { ProfileComparison } from '@/src/utils/comparison/types';
import { mixColors } from '@/src/utils/format/color';
import { formatVerdictSummary } from '@/src/utils/format/formatComparison';
import { getVerdictStatus } from '@/src/utils/profiles/verdicts';

import { STATUS_STYLES } from './statusStyles';

/** With less room than this, the text moves beneath the icon. */
const MIN_TEXT_WIDTH = 160;

export function VerdictBanner({ comparison }: { comparison: ProfileComparison }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowSize();
  const { fontScale } = useWindowDimensions();
  const { verdict } = comparison;
  const { icon, color } = STATUS_STYLES[getVerdictStatus(verdict)];
  useEffect(() => playHaptic(), [verdict]);

  return (
    <LinearGradient
      aria-live="polite"
      colors={[mixColors(colors[color], colors.surface, BANNER_TINT_WEIGHT), colors.surface]}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={[styles.banner, { borderColor: mixColors(colors[color], colors.surface, 0.45) }]}
    >
      <Column align="center" justify="center" style={[styles.disc, { backgroundColor: colors[color] }]}>
        <Icon icon={icon} color="background" size={28} />
      </Column>
      <Column fill style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <Text role="heading" variant={isNarrow ? 'title' : 'headline'}>
          {t(`verdict.${verdict}`)}
        </Text>
        <Text variant="caption">{formatVerdictSummary(comparison, t)}</Text>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 14,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  disc: { width: 52, height: 52, borderRadius: 26 },
});
