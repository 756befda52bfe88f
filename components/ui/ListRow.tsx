import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/src/data/themes';
import { useWindowSize } from '@/src/hooks/useWindowSize';
import { joinDetails } from '@/src/utils/format/formatValues';

import type { IconData } from './icons';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface ListRowProps {
  icon?: IconData;
  title: string;
  overline?: string;
  subtitle?: string;
  /** Shown at the trailing edge, or in the subtitle of a narrow window. */
  value?: string;
  /** Colours the icon and title. */
  color?: ColorName;
  isBusy?: boolean;
}

/** The layout of a list row; `children` are its trailing controls. */
export function ListRow({
  icon,
  title,
  overline,
  subtitle,
  value,
  color,
  isBusy,
  children,
}: PropsWithChildren<ListRowProps>): ReactNode {
  const { isNarrow } = useWindowSize();
  const details = joinDetails([isNarrow && value, subtitle]);
  return (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} color={color} isBusy={isBusy} />}
      <Column fill>
        {overline ? (
          <Text variant="caption" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {details ? (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        ) : null}
      </Column>
      {value && !isNarrow ? (
        <Text variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  value: { maxWidth: '36%' },
});
