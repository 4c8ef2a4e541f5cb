import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { radius, themedStyles, useTheme } from '../theme';
import { SEA, SUN } from '../theme/colors';

interface Props {
  /** SVG behind the sea, and SVG afloat on it. The canvas is 360 wide, and 0 to 220 of its height always shows. */
  sky: ReactNode;
  afloat?: ReactNode;
  /** Words above the drawing. */
  children?: ReactNode;
}

/** A wide view of the sea. Its sky takes whatever height the screen has to spare. */
export function Horizon({ sky, afloat, children }: Props): ReactNode {
  const { dark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      <View aria-hidden style={styles.canvas}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -180 360 400"
          preserveAspectRatio="xMidYMax slice"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d="M30 46h52M48 32h50M284 20h46"
            stroke={SEA.foam}
            strokeWidth={12}
            strokeLinecap="round"
            opacity={dark ? 0.1 : 0.8}
          />
          {sky}
          <Path d="M0 142C50 122 96 126 150 140S280 156 360 126V221H0Z" fill={SEA.far} />
          <Path d="M0 158C60 176 110 168 170 156S300 146 360 166V221H0Z" fill={SEA.middle} />
          {afloat}
          <Path d="M0 190C56 168 116 174 180 188S304 200 360 180V221H0Z" fill={SEA.near} />
        </Svg>
      </View>
    </View>
  );
}

/** The sun and its glow, with `children` drawn from its centre. */
export function Sun({
  x,
  y,
  r,
  children,
}: {
  x: number;
  y: number;
  r: number;
  children?: ReactNode;
}): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={r * 1.7} fill={SUN} opacity={0.12} />
      <Circle r={r * 1.33} fill={SUN} opacity={0.22} />
      <Circle r={r} fill={SUN} />
      {children}
    </G>
  );
}

const useStyles = themedStyles(({ colors, width, gutter }) => ({
  frame: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.tints.accent.ground,
  },
  canvas: { flexGrow: 1, minHeight: ((width - 2 * gutter) * 220) / 360 },
}));
