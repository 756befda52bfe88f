import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

const CENTER_X = 205;
const BLADE_ANGLES = [0, 51, 103, 154, 206, 257, 308];

interface CaseFanProps {
  centerY: number;
  /** SVG paint of the ring. */
  light: string;
  bladeColor: string;
}

export function CaseFan({ centerY, light, bladeColor }: CaseFanProps): ReactNode {
  return (
    <>
      <Circle cx={CENTER_X} cy={centerY} r={21} fill="none" stroke={light} strokeWidth={9} opacity={0.18} />
      <Circle cx={CENTER_X} cy={centerY} r={21} fill="#0A0D14" stroke={light} strokeWidth={3} />
      {BLADE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0 0Q11.6 -3.1 11.6 -12.2Q5.3 -17.8 0 0"
          transform={`translate(${CENTER_X} ${centerY}) rotate(${angle})`}
          fill={bladeColor}
          fillOpacity={0.5}
        />
      ))}
      <Circle cx={CENTER_X} cy={centerY} r={5.9} fill="#1B2130" stroke="#39425A" />
    </>
  );
}
