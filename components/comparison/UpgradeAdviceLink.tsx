import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { TrendingUp } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/src/data/themes';
import type { ProfileComparison } from '@/src/utils/comparison/types';
import { getUpgradeAdvice, type UpgradeAdvice } from '@/src/utils/comparison/upgradeAdvice';

function formatAdvice(advice: UpgradeAdvice | null, t: TFunction): string {
  if (!advice) return t('upgrade.title');
  if (advice.unlockedCount > 0) return t(`upgrade.unlocks.${advice.key}`, { gain: advice.unlockedCount });
  return t('upgrade.blocks', { part: t(`componentType.${advice.key}`), count: advice.blockedCount });
}

export function UpgradeAdviceLink({ comparisons }: { comparisons: readonly ProfileComparison[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.navigate('/profiles/upgrade')} style={styles.link}>
      <Icon icon={TrendingUp} color="accent" size={18} />
      <Text variant="detail" style={styles.text}>
        {formatAdvice(getUpgradeAdvice(comparisons), t)}
      </Text>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
