import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

/** `light` and `glow` are SVG paints in the theme's colours. */
export function Chassis({ light, glow }: { light: string; glow: string }): ReactNode {
  return (
    <>
      <Ellipse cx={140} cy={238} rx={136} ry={18} fill={glow} />
      <Rect x={56} y={226} width={30} height={10} rx={3} fill="#252C3D" />
      <Rect x={194} y={226} width={30} height={10} rx={3} fill="#252C3D" />
      <Rect
        x={36}
        y={18}
        width={208}
        height={212}
        rx={14}
        fill="#161B27"
        stroke="#3A435A"
        strokeWidth={1.5}
      />
      <Rect x={45} y={27} width={190} height={166} rx={8} fill="#070910" />
      <Ellipse cx={140} cy={110} rx={95} ry={83} fill={glow} opacity={0.7} />
      <Path d="M54 211h44" stroke={light} strokeWidth={3} strokeLinecap="round" />
      <Path
        d={`M171 203${'m1 16l6-16'.repeat(8)}`}
        stroke="#2E364A"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}
