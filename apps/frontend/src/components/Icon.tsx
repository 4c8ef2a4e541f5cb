import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import type { TintName } from '../theme/colors';

export type Glyph = ComponentType<{ size?: number; color?: string; fill?: string }>;

/** How much a picture beside text grows with it: less than the text, which needs the width more. */
export function usePictureScale(): number {
  return Math.min(useTheme().scale ** 0.6, 1.75);
}

interface Props {
  glyph: Glyph;
  size?: number;
  color?: string;
  /** Keeps its size, inside a box that does not grow. */
  fixed?: boolean;
  isFilled?: boolean;
}

export function Icon({ glyph: Drawing, size = 18, color, fixed, isFilled }: Props): ReactNode {
  const { colors } = useTheme();
  const scale = usePictureScale();
  const strokeColor = color ?? colors.secondary;
  return (
    <View aria-hidden>
      <Drawing
        size={Math.round(size * (fixed ? 1 : scale))}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
      />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconTile({ glyph, tint = 'accent', size = 38 }: Props & { tint?: TintName }): ReactNode {
  const { ink, ground } = useTheme().colors.tints[tint];
  const side = Math.round(size * usePictureScale());
  return (
    <View
      style={[styles.tile, { width: side, height: side, borderRadius: side / 4, backgroundColor: ground }]}
    >
      <Icon glyph={glyph} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
