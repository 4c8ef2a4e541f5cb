/** The pictures that the app can draw for a track or a lecture, each named for what it shows. */
export const COVERS = [
  'sun-over-waves',
  'ripples',
  'moon-over-hills',
  'rain-on-roof',
  'temple-bell',
  'road-at-dusk',
  'forest-stream',
  'campfire',
  'lotus',
  'kite',
  'mirror-lake',
  'speech-bubbles',
  'lighthouse',
] as const;

export type Cover = (typeof COVERS)[number];

export function isCover(name: string | null): name is Cover {
  return COVERS.some((cover) => cover === name);
}
