import { renderNoise } from '../effects';
import { renderSingingBowl } from '../instruments';
import { parseMelody } from '../notation';
import type { Signal } from '../signal';
import type { Track } from '../track';

const BEAT_SEC = 2.5;
const NOTE_SEC = 24;
const MELODY = parseMelody(`
  F3:3 C4:2 F4:3 | G4:2 C4:3 | F3:2 A4:2 G4:1 D4:3 | C4:3
  F3:2 C5:2 A4:2 F4:3 | D4:2 G4:1 C5:2 C4:3 | F3:3 D5:1 C5:2 G4:3
  A3:3 F4:2 D4:3 | C4:2 G4:2 F4:3 | C4:3 F3:4`);

/** Singing bowls over quiet wind. */
export const slowBells: Track = {
  id: 'slow-bells',
  durationSec: 190,
  reverb: { decaySec: 5, wetGain: 0.22 },
  fillMix(mix, random) {
    const renderWind = (): Signal =>
      renderNoise(random, mix.durationSec, {
        centreHz: random.createCurve(6, 250, 520),
        envelope: random.createCurve(8, 0.4, 1),
      });
    mix.addStereo(renderWind, { gain: 0.07 });

    for (const { frequency, startBeat } of MELODY) {
      mix.addMono(renderSingingBowl(frequency, NOTE_SEC), {
        startSec: 2 + startBeat * BEAT_SEC,
        gain: random.nextFloat(0.8, 1) * (175 / frequency) ** 0.45,
        pan: random.nextFloat(-0.5, 0.5),
      });
    }
  },
};
