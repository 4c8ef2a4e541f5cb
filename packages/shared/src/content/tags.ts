/** Every situation that an entry can carry, with the family that sets its colour. */
export const TAG_FAMILIES = {
  'deadline-pressure': 'workload',
  overload: 'workload',
  'after-hours': 'workload',
  'meeting-overload': 'workload',
  interruptions: 'workload',
  'unclear-direction': 'workload',
  blocked: 'workload',
  'manager-friction': 'people',
  'colleague-friction': 'people',
  'client-friction': 'people',
  criticism: 'people',
  overlooked: 'people',
  mistake: 'self',
  'self-doubt': 'self',
  'job-insecurity': 'self',
  exhaustion: 'self',
  recognition: 'lift',
  progress: 'lift',
  support: 'lift',
  learning: 'lift',
} as const;

export type Tag = keyof typeof TAG_FAMILIES;
export type TagFamily = (typeof TAG_FAMILIES)[Tag];

export const TAGS = Object.keys(TAG_FAMILIES) as Tag[];

/** Stored entries may hold tags from a newer app, which this one keeps but does not show. */
export function isTag(id: string): id is Tag {
  return Object.hasOwn(TAG_FAMILIES, id);
}

export function isLifting(tag: Tag): boolean {
  return TAG_FAMILIES[tag] === 'lift';
}
