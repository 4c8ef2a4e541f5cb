import type { TagFamily } from '@desktide/shared/content/tags';
import type { Mood } from '@desktide/shared/rules/moods';

/** A ground, and the ink that keeps a contrast of 4.5 on it. */
export interface Tint {
  ink: string;
  ground: string;
}

export type TintName = TagFamily | 'accent' | 'danger' | 'neutral';

export interface Palette {
  background: string;
  card: string;
  line: string;
  text: string;
  secondary: string;
  accent: string;
  onAccent: string;
  danger: string;
  scrim: string;
  /** The deep water of the takeaway card, and what is written on it. */
  deep: string;
  onDeep: string;
  tints: Record<TintName, Tint>;
}

export const LIGHT: Palette = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  line: '#DCDCE2',
  text: '#1C1C1E',
  secondary: '#5F5F66',
  accent: '#0A6C8F',
  onAccent: '#FFFFFF',
  danger: '#C0262D',
  scrim: 'rgba(0, 0, 0, 0.4)',
  deep: '#0A5670',
  onDeep: '#FFFFFF',
  tints: {
    accent: { ink: '#0A6C8F', ground: '#DFEFF5' },
    danger: { ink: '#C0262D', ground: '#FCE9EA' },
    neutral: { ink: '#5F5F66', ground: '#E6E6EB' },
    workload: { ink: '#8F4400', ground: '#FDEFE0' },
    people: { ink: '#A82655', ground: '#FCE8EF' },
    self: { ink: '#5B43B0', ground: '#EEEAFB' },
    lift: { ink: '#17693F', ground: '#E3F4EA' },
  },
};

export const DARK: Palette = {
  background: '#000000',
  card: '#1C1C1E',
  line: '#38383C',
  text: '#F5F5F7',
  secondary: '#A6A6AD',
  accent: '#62C4E8',
  onAccent: '#00222F',
  danger: '#FF8A8A',
  scrim: 'rgba(60, 60, 66, 0.7)',
  deep: '#0D4558',
  onDeep: '#FFFFFF',
  tints: {
    accent: { ink: '#62C4E8', ground: '#10303C' },
    danger: { ink: '#FF8A8A', ground: '#3D1A1C' },
    neutral: { ink: '#A6A6AD', ground: '#2A2A2D' },
    workload: { ink: '#FFB871', ground: '#3A2610' },
    people: { ink: '#FF9DBE', ground: '#3D1825' },
    self: { ink: '#C3B4FF', ground: '#272046' },
    lift: { ink: '#84DCAA', ground: '#12301F' },
  },
};

export const MOOD_COLORS: Record<Mood, string> = {
  1: '#B3A4E0',
  2: '#93B8E8',
  3: '#BCCDD1',
  4: '#8FD6B8',
  5: '#F7CF6E',
};

export const FACE_INK = '#1C2530';
export const SUN = '#F7CF6E';
export const SEA = { far: '#9CCADB', middle: '#56A0BB', near: '#0A6C8F', foam: '#FFFFFF' } as const;

/** Badges drawn over cover artwork, which is the same in both themes. */
export const ON_COVER: Tint = { ink: '#FFFFFF', ground: 'rgba(14, 22, 34, 0.55)' };

/** White controls on `background`, which must be a dark colour. */
export function buildPlayerPalette(background: string): Palette {
  return {
    ...DARK,
    background,
    card: 'rgba(255, 255, 255, 0.16)',
    line: 'rgba(255, 255, 255, 0.24)',
    text: '#FFFFFF',
    secondary: '#D2D6DB',
    accent: '#FFFFFF',
    onAccent: background,
    tints: { ...DARK.tints, danger: { ink: '#FFFFFF', ground: 'rgba(255, 255, 255, 0.16)' } },
  };
}
