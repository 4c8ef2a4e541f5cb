import { renderPad, renderZither } from '../instruments';
import type { StereoMix } from '../mix';
import { parseChord, parseMelody, parsePitch } from '../notation';
import type { SeededRandom } from '../random';
import { type Curve, easeInOut, TAU } from '../signal';
import type { Track } from '../track';

const BEAT_SEC = 0.94;
const PHRASE_SEC = 16 * BEAT_SEC;
const GLISSANDO = parseChord('D4 E4 G4 A4 B4 D5 E5');

const THEME = {
  bass: 'G3 D3',
  melody: 'D5:2 E5:.5 D5:.5 B4 | A4:3 B4:.5 D5:.5 | G4 A4 B4:.5 A4:.5 E4 | G4:3',
};
const RESPONSE = {
  bass: 'E3 D3',
  melody: 'B4 D5 E5:2 | G5:1.5 E5:.5 D5:2 | B4:.5 D5:.5 B4:.5 A4:.5 G4 B4 | A4:3',
};
const CLIMAX = {
  bass: 'G3 E3',
  melody: 'G5:2 A5:.5 G5:.5 E5 | D5 E5:.5 G5:.5 A5:2 | B5:1.5 A5:.5 G5 D5 | E5:3',
};
const CADENCE = { bass: 'D3 G2', melody: 'E5 D5 B4:2 | A4:.5 B4:.5 A4:.5 G4:.5 E4:2 | D4 E4 A4:2 | G4:3' };
const INTERLUDE = { bass: 'E3 D3', melody: 'E4:3 G4 | B4:4 | A4:2 G4 E4 | D4:3' };
const PHRASES = [
  THEME,
  RESPONSE,
  THEME,
  CADENCE,
  CLIMAX,
  RESPONSE,
  CLIMAX,
  CADENCE,
  INTERLUDE,
  RESPONSE,
  THEME,
  CADENCE,
];

/** Slides up by `slideSemitones` to the written pitch, then adds vibrato. */
function createPitchBend(slideSemitones: number): Curve {
  return (time) => {
    const slide = -slideSemitones * (1 - easeInOut((time - 0.05) / 0.2));
    const vibrato = 0.24 * easeInOut((time - 0.35) / 0.5) * Math.sin(TAU * 4.8 * time);
    return slide + vibrato;
  };
}

function addGlissando(mix: StereoMix, phraseStartSec: number): void {
  for (const [index, frequency] of GLISSANDO.entries()) {
    const startSec = phraseStartSec - 0.75 + 0.09 * index;
    mix.addMono(renderZither(frequency), { startSec, gain: 0.3, pan: index / 6 - 0.5 });
  }
}

/** One note per half phrase, repeated an octave higher five beats later. */
function addBass(mix: StereoMix, bass: string, phraseStartSec: number): void {
  for (const [index, frequency] of parseChord(bass).entries()) {
    const startSec = phraseStartSec + (index * PHRASE_SEC) / 2;
    mix.addMono(renderZither(frequency), { startSec, gain: 0.6, pan: -0.35 });
    mix.addMono(renderZither(frequency * 2), { startSec: startSec + 5 * BEAT_SEC, gain: 0.3, pan: -0.35 });
  }
}

function addMelody(mix: StereoMix, random: SeededRandom, melody: string, phraseStartSec: number): void {
  for (const { frequency, startBeat, beatCount } of parseMelody(melody)) {
    const pitchBend = beatCount >= 1.5 ? createPitchBend(random.pickItem([0, 0, 2])) : undefined;
    mix.addMono(renderZither(frequency, pitchBend), {
      startSec: phraseStartSec + startBeat * BEAT_SEC + random.nextFloat(0, 0.04),
      gain: random.nextFloat(0.8, 1) * (beatCount < 1 ? 0.7 : 1),
      pan: 0.3 * Math.log2(frequency / parsePitch('G4')),
    });
  }
}

/** A pentatonic melody in the style of the đàn tranh, with a glissando before every fourth phrase. */
export const lotusPond: Track = {
  id: 'lotus-pond',
  durationSec: 189,
  reverb: { decaySec: 3.5, wetGain: 0.26 },
  fillMix(mix, random) {
    for (const frequency of parseChord('G3 D4')) {
      const drone = renderPad(frequency, mix.durationSec, random.createCurve(7, 0.4, 0.8));
      mix.addMono(drone, { gain: 0.035, pan: random.nextFloat(-0.5, 0.5) });
    }

    for (const [index, { bass, melody }] of PHRASES.entries()) {
      const startSec = 3.5 + index * PHRASE_SEC;
      if (index % 4 === 0) addGlissando(mix, startSec);
      addBass(mix, bass, startSec);
      addMelody(mix, random, melody, startSec);
    }
  },
};
