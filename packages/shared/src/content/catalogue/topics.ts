import type { Dimension } from '../assessment';
import type { Tag } from '../tags';

/** The ready-made practice topics. */
export const CATALOGUE_IDS = [
  'listening',
  'candid-feedback',
  'boundaries',
  'priorities',
  'focus',
  'clear-briefs',
  'asking-for-help',
  'managing-up',
  'visible-work',
  'setbacks',
  'confidence',
  'recovery',
  'next-move',
] as const;

export type CatalogueId = (typeof CATALOGUE_IDS)[number];

export type Catalogue = Record<CatalogueId, { name: string; aim: string; steps: string[] }>;

/** A ready-made topic, and the pattern that it was chosen for. */
export interface ReadyMade {
  catalogueId: CatalogueId;
  tag?: Tag;
}

export function isCatalogueId(id: string | null | undefined): id is CatalogueId {
  return CATALOGUE_IDS.some((known) => known === id);
}

export const TAG_TOPICS: Record<Tag, CatalogueId> = {
  'deadline-pressure': 'priorities',
  overload: 'priorities',
  'after-hours': 'boundaries',
  'meeting-overload': 'focus',
  interruptions: 'focus',
  'unclear-direction': 'clear-briefs',
  blocked: 'asking-for-help',
  'manager-friction': 'managing-up',
  'colleague-friction': 'candid-feedback',
  'client-friction': 'listening',
  criticism: 'setbacks',
  overlooked: 'visible-work',
  mistake: 'setbacks',
  'self-doubt': 'confidence',
  'job-insecurity': 'next-move',
  exhaustion: 'recovery',
  recognition: 'confidence',
  progress: 'visible-work',
  support: 'asking-for-help',
  learning: 'next-move',
};

export const DIMENSION_TOPICS: Record<Dimension, CatalogueId> = {
  clarity: 'clear-briefs',
  boundaries: 'boundaries',
  communication: 'candid-feedback',
  growth: 'next-move',
  resilience: 'setbacks',
};
