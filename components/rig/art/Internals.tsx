import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

interface PartProps {
  /** SVG paint of the lit parts. */
  light: string;
}

export function Motherboard({ light }: PartProps): ReactNode {
  return (
    <>
      <Rect x={58} y={50} width={112} height={132} rx={4} fill="#10151F" stroke="#252C3D" opacity={0.9} />
      <Rect x={62} y={58} width={15} height={56} rx={3} fill="#252C3D" />
      <Path d="M66 68h7M66 76h7M66 84h7M66 92h7M66 100h7" stroke="#414B64" strokeWidth={1.5} />
      <Path
        d="M142 64v48M149 64v48M156 64v48M163 64v48"
        stroke={light}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

export function LiquidCooler({ light }: PartProps): ReactNode {
  return (
    <>
      <Rect x={60} y={32} width={112} height={11} rx={3} fill="#232A3A" />
      <Path d="M66 45h46M120 45h46" stroke={light} strokeWidth={2.5} strokeLinecap="round" />
      <Path
        d="M114 72C118 54 128 56 130 43M120 76C128 60 135 60 137 43"
        fill="none"
        stroke="#39425A"
        strokeWidth={4}
      />
      <Circle cx={107} cy={88} r={19} fill="none" stroke={light} strokeWidth={10} opacity={0.18} />
      <Circle cx={107} cy={88} r={19} fill="#0A0D14" stroke={light} strokeWidth={3.5} />
      <Rect x={100} y={81} width={14} height={14} rx={3} fill="none" stroke="#DDE5F5" strokeWidth={1.8} />
    </>
  );
}

export function GraphicsCard({ light }: PartProps): ReactNode {
  return (
    <>
      <Rect x={52} y={130} width={122} height={28} rx={5} fill="#232A3A" stroke="#414B64" />
      <Path d="M60 152h106" stroke={light} strokeWidth={3} strokeLinecap="round" />
      <Path d={`M59 136${'m3 9l4-9'.repeat(10)}`} stroke="#4C5773" strokeWidth={1.5} />
      <Rect x={138} y={137} width={28} height={7} rx={2} fill="#DDE5F5" opacity={0.85} />
      <Path
        d="M148 158c0 16-8 20-8 35M154 158c0 16-8 20-8 35M160 158c0 16-8 20-8 35"
        fill="none"
        stroke="#39425A"
        strokeWidth={3}
      />
    </>
  );
}
