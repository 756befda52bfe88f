import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { radius, spacing } from '@/src/data/themes';
import type { ComparisonStatus, ProfileVerdict } from '@/src/utils/comparison/types';
import { getTintColor } from '@/src/utils/format/color';
import { getVerdictStatus } from '@/src/utils/profiles/verdicts';

import { STATUS_STYLES } from './statusStyles';

/** Icon, word and colour together, so a status reads in the red and green themes too. */
export function StatusBadge({ status, label }: { status: ComparisonStatus; label: string }): ReactNode {
  const theme = useTheme();
  const { icon, color } = STATUS_STYLES[status];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTintColor(theme.colors[color], theme) }]}>
      <InlineIcon icon={icon} color={color} size={15} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

export function VerdictBadge({ verdict }: { verdict: ProfileVerdict }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge status={getVerdictStatus(verdict)} label={t(`verdict.${verdict}`)} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
