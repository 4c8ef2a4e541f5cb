import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Horizon, Sun } from '../../components/Horizon';
import { LIGHT, MOOD_COLORS, SEA } from '../../theme/colors';

/** A page with masked lines, rising from the sea. `children` are shown above it. */
export function ReaderIllustration({ children }: { children: ReactNode }): ReactNode {
  return (
    <Horizon
      sky={<Sun x={274} y={112} r={30} />}
      afloat={
        <G transform="translate(104 36) rotate(-5)" strokeLinecap="round">
          <Rect width={132} height={176} rx={12} fill={SEA.foam} />
          <Circle cx={30} cy={32} r={14} fill={SEA.far} />
          <Path d="M58 24h50" stroke={MOOD_COLORS[1]} strokeWidth={11} />
          <Path d="M57 41h18" stroke={MOOD_COLORS[4]} strokeWidth={9} />
          <Path d="M89 41h24" stroke={MOOD_COLORS[5]} strokeWidth={9} />
          <Path d="M19 68h36M19 114h28" stroke={SEA.middle} strokeWidth={6} />
          <Path d="M19 82h94M19 95h72M19 128h88M19 141h94" stroke={LIGHT.line} strokeWidth={6} />
        </G>
      }
    >
      {children}
    </Horizon>
  );
}
