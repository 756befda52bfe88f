import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import type { ComparisonRow } from '@/src/utils/comparison/types';

import { STATUS_STYLES } from './statusStyles';

const REQUIREMENT_PERCENT = 50;
const MIN_VISIBLE_PERCENT = 2;

/** Without a ratio, a met row fills to the requirement and any other stays empty. */
function getFillPercent({ ratio, status }: ComparisonRow): number {
  if (ratio === null) return status === 'met' ? REQUIREMENT_PERCENT : 0;
  return Math.min(100, Math.max(MIN_VISIBLE_PERCENT, ratio * REQUIREMENT_PERCENT));
}

/** Marks the requirement at its midpoint and fills to the rig's ratio to it. */
export function RatioBar({ row }: { row: ComparisonRow }): ReactNode {
  const { colors } = useTheme();
  const targetPercent = getFillPercent(row);
  const percent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  useEffect(() => percent.set(withTiming(targetPercent)), [percent, targetPercent]);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[STATUS_STYLES[row.status].color] }, fillStyle]}
      />
      <View style={[styles.marker, { backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, marginVertical: 2 },
  fill: { height: 6, borderRadius: 3 },
  marker: {
    position: 'absolute',
    left: `${REQUIREMENT_PERCENT}%`,
    top: -4,
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
  },
});
