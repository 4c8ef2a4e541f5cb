import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { getArtwork } from './artworks';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  cover: string | null;
  /** Ends in a wave of the artwork's `backgroundColor`, to merge with the screen below it. */
  isBackdrop?: boolean;
}

/** Fills the box that `style` defines, cropping the artwork as needed. Children are drawn on top. */
export function CoverArt({ cover, isBackdrop, style, children }: Props): ReactNode {
  const { sky, backgroundColor, scene } = getArtwork(cover);
  const gradientId = useId();
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={sky[0]} />
              <Stop offset={0.62} stopColor={sky[1]} />
            </LinearGradient>
          </Defs>
          {/* A backdrop's sky stops short, so that rounding leaves no light seam under the wave. */}
          <Rect width="100%" height={isBackdrop ? '90%' : '100%'} fill={`url(#${gradientId})`} />
        </Svg>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 240 240"
          preserveAspectRatio={isBackdrop ? 'xMidYMax slice' : 'xMidYMid slice'}
          style={StyleSheet.absoluteFill}
        >
          {scene}
          {isBackdrop && <Path d="M0 208c40-12 80-6 120 2s80 8 120-6v37H0Z" fill={backgroundColor} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
