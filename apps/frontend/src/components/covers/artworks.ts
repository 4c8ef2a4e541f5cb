import { isCover, type Cover } from '@desktide/shared/content/covers';
import { CAMPFIRE, KITE, MOON_OVER_HILLS, ROAD_AT_DUSK, TEMPLE_BELL } from './landScenes';
import { LIGHTHOUSE, MIRROR_LAKE, SPEECH_BUBBLES } from './lectureScenes';
import type { Artwork } from './shapes';
import { FOREST_STREAM, LOTUS, RAIN_ON_ROOF, RIPPLES, SUN_OVER_WAVES } from './waterScenes';

const ARTWORKS: Record<Cover, Artwork> = {
  'sun-over-waves': SUN_OVER_WAVES,
  ripples: RIPPLES,
  'moon-over-hills': MOON_OVER_HILLS,
  'rain-on-roof': RAIN_ON_ROOF,
  'temple-bell': TEMPLE_BELL,
  'road-at-dusk': ROAD_AT_DUSK,
  'forest-stream': FOREST_STREAM,
  campfire: CAMPFIRE,
  lotus: LOTUS,
  kite: KITE,
  'mirror-lake': MIRROR_LAKE,
  'speech-bubbles': SPEECH_BUBBLES,
  lighthouse: LIGHTHOUSE,
};

/** Falls back to the wave and sun if `cover` is null or unknown to this app version. */
export function getArtwork(cover: string | null): Artwork {
  return isCover(cover) ? ARTWORKS[cover] : SUN_OVER_WAVES;
}
