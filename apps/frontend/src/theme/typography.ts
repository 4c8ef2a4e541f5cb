import type { TextStyle } from 'react-native';

export const FONTS = { regular: 'BeVietnamPro-Regular', semibold: 'BeVietnamPro-SemiBold' } as const;

const SIZES = { title: 28, heading: 20, body: 16, small: 14, caption: 12 } as const;

export type TextSize = keyof typeof SIZES;

/** Stacked Vietnamese marks (ế, ộ, Ẫ) are cut off in tighter lines. */
const LINE_HEIGHT = 1.45;

export function typeStyle(
  size: TextSize,
  scale: number,
  strong = false,
): TextStyle & { fontSize: number; lineHeight: number } {
  const base = SIZES[size];
  // Headings are large already: they grow more slowly, and never fall below the body text.
  const grown = base > SIZES.body ? Math.max(base * scale ** 0.5, SIZES.body * scale) : base * scale;
  const fontSize = Math.round(grown);
  return {
    fontFamily: strong ? FONTS.semibold : FONTS.regular,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT),
  };
}
