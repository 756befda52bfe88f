import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/src/data/themes';

import { getIconPath } from './getIconPath';
import type { IconData } from './icons';

const MAX_INLINE_SCALE = 1.6;

interface IconProps {
  icon: IconData;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ icon, color = 'text', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path
        d={getIconPath(icon)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** An icon within a line of text, which grows with the user's font scale. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.min(fontScale, MAX_INLINE_SCALE)} {...props} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
