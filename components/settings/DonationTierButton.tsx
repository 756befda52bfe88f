import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Coffee, Heart, Pizza } from '@/components/ui/icons';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { DonationTier } from '@/src/data/services/types';
import { radius, spacing } from '@/src/data/themes';
import { type Action, usePendingAction } from '@/src/hooks/usePendingAction';

const TIER_ICONS = { small: Coffee, medium: Pizza, large: Heart };

export function DonationTierButton({
  tier,
  isBuying,
  onPress,
}: {
  tier: DonationTier;
  isBuying: boolean;
  onPress: Action;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, run } = usePendingAction(onPress);
  return (
    <Touchable
      aria-busy={isPending}
      disabled={isBuying && !isPending}
      onPress={run}
      style={[styles.tier, { backgroundColor: colors.surfaceRaised }]}
    >
      {isPending ? <Spinner /> : <Icon icon={TIER_ICONS[tier.id]} color="accent" />}
      <Text variant="bodyStrong">{tier.price}</Text>
      <Text variant="caption" color="textMuted" align="center">
        {t(`donate.tier.${tier.id}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tier: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
