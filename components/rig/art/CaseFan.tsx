import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

const CENTER_X = 205;
const BLADES_PATH = [
  'M0 0Q11.6 -3.1 11.6 -12.2Q5.3 -17.8 0 0',
  'M0 0Q9.7 7.1 16.8 1.3Q17.2 -7.1 0 0',
  'M0 0Q0.4 12.0 9.3 14.0Q16.2 9.2 0 0',
  'M0 0Q-9.1 7.9 -5.1 16.1Q3.0 18.3 0 0',
  'M0 0Q-11.8 -2.3 -15.8 5.9Q-12.6 13.7 0 0',
  'M0 0Q-5.6 -10.6 -14.5 -8.6Q-18.5 -1.2 0 0',
  'M0 0Q4.7 -11.0 -2.5 -16.7Q-10.8 -15.1 0 0',
].join('');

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
      <Path
        d={BLADES_PATH}
        transform={`translate(${CENTER_X} ${centerY})`}
        fill={bladeColor}
        fillOpacity={0.5}
      />
      <Circle cx={CENTER_X} cy={centerY} r={5.9} fill="#1B2130" stroke="#39425A" />
    </>
  );
}
