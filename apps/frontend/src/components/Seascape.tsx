import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { radius, useTheme } from '../theme';
import { SEA, SUN } from '../theme/colors';

/** Desktide's wave and sun, in a round window. */
export function Seascape({ size = 88 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        overflow: 'hidden',
        backgroundColor: colors.tints.accent.ground,
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={58} cy={42} r={15} fill={SUN} />
        <Path d="M0 56C14 45 30 46 46 54S80 61 96 49V96H0Z" fill={SEA.middle} />
        <Path d="M0 72C18 60 34 63 50 70S82 74 96 65V96H0Z" fill={SEA.near} />
      </Svg>
    </View>
  );
}
