import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { STROKE } from '../../components/covers/shapes';
import { useTheme } from '../../theme';
import { LIGHT, SUN, type TintName } from '../../theme/colors';

const SIZE = 76;

interface Variant {
  tint: TintName;
  /** SVG paths of the page's coloured marks and of its grey text lines. */
  marks: string;
  lines: string;
}

/** A checklist, a sequence of steps, a bar chart and a dialogue. */
const VARIANTS: Variant[] = [
  {
    tint: 'accent',
    marks: 'M25 33l2 2 4-4M25 43l2 2 4-4M25 53l2 2 4-4',
    lines: 'M36 33h15M36 43h15M36 53h9',
  },
  { tint: 'self', marks: 'M25 46h7v-6h7v-6h7v-5h5', lines: 'M25 53h26M25 58h16' },
  { tint: 'lift', marks: 'M26 46v-5h3v5ZM36 46V36h3v10ZM46 46V30h3v16Z', lines: 'M25 53h26M25 58h16' },
  { tint: 'people', marks: 'M25 29h18v9H30l-5 4ZM51 45H33v9h13l5 4Z', lines: 'M30 33.5h8M38 49.5h8' },
];

/** A drawn page. `index` selects the variant, so that neighbouring cards differ. */
export function DocumentThumbnail({
  index,
  isCertificate,
}: {
  index: number;
  isCertificate: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { tint, marks, lines } = VARIANTS[index % VARIANTS.length]!;
  // Paper is white in both themes, so it takes the light palette.
  const { ink } = LIGHT.tints[tint];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={12} fill={colors.tints[tint].ground} />
        {isCertificate ? (
          <G transform="rotate(-4 38 38)">
            <Rect x={10} y={18} width={56} height={40} rx={3} fill={LIGHT.card} />
            <Rect x={13.5} y={21.5} width={49} height={33} rx={1.5} fill="none" stroke={ink} />
            <Path d="M28 30h20" {...STROKE} stroke={ink} strokeWidth={3} />
            <Path d="M22 37h32M20 48h16" {...STROKE} stroke={LIGHT.line} strokeWidth={2} />
            <Path d="M49 54v11l4-3 4 3V54Z" fill={ink} />
            <Circle cx={53} cy={51} r={7} fill={SUN} />
            <Circle cx={53} cy={51} r={4} fill="none" stroke={LIGHT.card} />
          </G>
        ) : (
          <G transform="rotate(-4 38 38)">
            <Rect x={18} y={11} width={40} height={54} rx={3} fill={LIGHT.card} />
            <Path d="M25 21h17" {...STROKE} stroke={ink} strokeWidth={3.5} />
            <Path d={marks} {...STROKE} stroke={ink} strokeWidth={1.6} />
            <Path d={lines} {...STROKE} stroke={LIGHT.line} strokeWidth={2} />
          </G>
        )}
      </Svg>
    </View>
  );
}
