import type { StereoMix } from './mix';
import type { SeededRandom } from './random';

export interface Reverb {
  /** The time that the tail takes to fall by 60 dB. */
  decaySec: number;
  /** Relative to the dry signal. */
  wetGain: number;
}

export interface Track {
  /** The catalogue id, which also seeds `random`. */
  id: string;
  durationSec: number;
  reverb: Reverb;
  fillMix(mix: StereoMix, random: SeededRandom): void;
}
