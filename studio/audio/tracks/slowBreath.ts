import { renderNoise } from '../effects';
import { renderKalimba, renderPad } from '../instruments';
import { parseChord, parsePitch } from '../notation';
import { easeInOut, type Signal } from '../signal';
import type { Track } from '../track';

const INHALE_SEC = 4;
const EXHALE_SEC = 6;
const CYCLE_SEC = INHALE_SEC + EXHALE_SEC;
const CYCLE_COUNT = 20;
const INTRO_SEC = 4;
const CHORDS = ['A3 D4 F#4', 'A3 E4 A4', 'B3 D4 G4', 'A3 D4 F#4'].map(parseChord);

/** Rises from 0 to 1 during the inhale, and returns to 0 during the exhale. */
function getPadEnvelope(time: number): number {
  if (time < INHALE_SEC) return easeInOut(time / INHALE_SEC);
  return 1 - easeInOut((time - INHALE_SEC) / EXHALE_SEC);
}

/** One half sine for the inhale and a quieter one for the exhale. */
function getNoiseEnvelope(time: number): number {
  if (time < INHALE_SEC) return Math.sin((Math.PI * time) / INHALE_SEC);
  return 0.8 * Math.sin((Math.PI * (time - INHALE_SEC)) / EXHALE_SEC);
}

/** Six breaths a minute. A high note cues the inhale and a low note cues the exhale. */
export const slowBreath: Track = {
  id: 'slow-breath',
  durationSec: 210,
  reverb: { decaySec: 2.5, wetGain: 0.2 },
  fillMix(mix, random) {
    const drone = renderPad(parsePitch('D3'), mix.durationSec, () => 0.6);
    const inhaleCue = renderKalimba(parsePitch('A5'));
    const exhaleCue = renderKalimba(parsePitch('D5'));
    const renderAirflow = (): Signal =>
      renderNoise(random, CYCLE_SEC, {
        centreHz: (time) => 450 + 750 * getPadEnvelope(time),
        envelope: getNoiseEnvelope,
      });

    mix.addMono(drone, { gain: 0.4 });
    for (let cycleIndex = 0; cycleIndex < CYCLE_COUNT; cycleIndex++) {
      const startSec = INTRO_SEC + cycleIndex * CYCLE_SEC;
      for (const [noteIndex, frequency] of CHORDS[cycleIndex % CHORDS.length]!.entries()) {
        const pan = 0.5 * (noteIndex - 1);
        mix.addMono(renderPad(frequency, CYCLE_SEC, getPadEnvelope), { startSec, gain: 0.24, pan });
      }
      mix.addStereo(renderAirflow, { startSec, gain: 0.26 });
      mix.addMono(inhaleCue, { startSec, gain: 0.3, pan: 0.2 });
      mix.addMono(exhaleCue, { startSec: startSec + INHALE_SEC, gain: 0.42, pan: -0.2 });
    }
  },
};
