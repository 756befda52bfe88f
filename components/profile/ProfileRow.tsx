import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerdictBadge } from '@/components/comparison/StatusBadge';
import { CardRow, type RowPosition } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { EllipsisVertical } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/data/themes';
import { useWindowSize } from '@/src/hooks/useWindowSize';
import type { ProfileComparison } from '@/src/utils/comparison/types';
import { formatUnmetRequirements } from '@/src/utils/format/formatComparison';
import { summarizeProfile } from '@/src/utils/format/formatRequirement';

interface ProfileRowProps extends RowPosition {
  profile: RequirementProfile;
  comparison: ProfileComparison | undefined;
  onOpenMenu: (profile: RequirementProfile) => void;
}

export const ProfileRow = memo(function ProfileRow({
  profile,
  comparison,
  isFirst,
  isLast,
  onOpenMenu,
}: ProfileRowProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowSize();
  const unmetText = comparison && formatUnmetRequirements(comparison, t);
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        onPress={() => router.navigate(`/profiles/${profile.id}`)}
        onLongPress={() => onOpenMenu(profile)}
        style={styles.row}
      >
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">{profile.title}</Text>
          {comparison && <VerdictBadge verdict={comparison.verdict} />}
        </Row>
        <Column style={styles.details}>
          <Text variant="caption" color="textMuted" numberOfLines={hasLargeText ? 2 : 1}>
            {summarizeProfile(profile, t)}
          </Text>
          {unmetText && (
            <Text variant="caption" color="notMet">
              {unmetText}
            </Text>
          )}
        </Column>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          isPlain
          icon={EllipsisVertical}
          label={t('common.moreActions', { name: profile.title })}
          onPress={() => onOpenMenu(profile)}
        />
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 13 },
  details: { gap: 2, paddingRight: TOUCH_TARGET_SIZE },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: 0 },
});
