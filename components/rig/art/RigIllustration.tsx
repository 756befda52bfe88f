import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import { CaseFan } from './CaseFan';
import { Chassis } from './Chassis';
import { GraphicsCard, LiquidCooler, Motherboard } from './Internals';

const VIEW_BOX = { width: 280, height: 260 };
const FAN_CENTERS_Y = [57, 110, 163];

export function RigIllustration({ height }: { height: number }): ReactNode {
  const [startColor, endColor] = useTheme().gradient;
  const lightId = useId();
  const glowId = useId();
  const light = `url(#${lightId})`;
  return (
    <View aria-hidden>
      <Svg
        height={height}
        width={(height * VIEW_BOX.width) / VIEW_BOX.height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Defs>
          <LinearGradient id={lightId} gradientUnits="userSpaceOnUse" x1={50} y1={200} x2={230} y2={40}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={startColor} stopOpacity={0.6} />
            <Stop offset={1} stopColor={startColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Chassis light={light} glow={`url(#${glowId})`} />
        <Motherboard light={light} />
        <LiquidCooler light={light} />
        <GraphicsCard light={light} />
        {FAN_CENTERS_Y.map((centerY) => (
          <CaseFan key={centerY} centerY={centerY} light={light} bladeColor={startColor} />
        ))}
        <Path d="M45 35a8 8 0 0 1 8-8h82L45 168z" fill="#FFFFFF" opacity={0.04} />
      </Svg>
    </View>
  );
}
