import { renderPad } from '../instruments';
import { parseChord } from '../notation';
import type { SeededRandom } from '../random';
import type { Signal } from '../signal';
import type { Track } from '../track';

const TONIC = 'Db3 Ab3 Eb4 F4 Ab4';
const VERSE = [TONIC, 'Bb2 F3 Db4 Ab4 C5', 'Gb2 Db3 Bb3 F4 Db5', 'Ab2 Eb3 C4 Eb4 Bb4'];
const BRIDGE = ['F3 Ab3 Db4 Ab4 Eb5', 'Gb2 Gb3 Db4 Bb4 F5', 'Eb3 Bb3 Gb4 Bb4 Db5', 'Ab2 Ab3 Db4 Eb4 Ab4'];
const OUTRO = [TONIC, 'Bb2 F3 Db4 F4 Ab4', 'Gb2 Db3 Bb3 Db4 F4', 'Db3 Ab3 Db4 F4'];
const CHORDS = [...VERSE, ...BRIDGE, ...VERSE, ...BRIDGE, ...OUTRO].map(parseChord);

const CHORD_SEC = 12;
const CROSSFADE_SEC = 5;

function renderVoice(frequency: number, random: SeededRandom): Signal {
  const durationSec = CHORD_SEC + CROSSFADE_SEC;
  const tremolo = random.createCurve(random.nextFloat(3, 5), 0.65, 1);
  return renderPad(frequency, durationSec, (time) => {
    const fade = Math.min(1, time / CROSSFADE_SEC, (durationSec - time) / CROSSFADE_SEC);
    return Math.sin((Math.PI / 2) * fade) * tremolo(time);
  });
}

/** Crossfaded pad chords. Each note has a centre voice and a detuned voice on each side. */
export const lightsOff: Track = {
  id: 'lights-off',
  durationSec: CHORDS.length * CHORD_SEC,
  reverb: { decaySec: 6, wetGain: 0.4 },
  fillMix(mix, random) {
    for (const [chordIndex, chord] of CHORDS.entries()) {
      for (const [noteIndex, frequency] of chord.entries()) {
        for (const side of [-1, 0, 1]) {
          const detuneRatio = 1 + side * random.nextFloat(0.001, 0.003);
          mix.addMono(renderVoice(frequency * detuneRatio, random), {
            startSec: chordIndex * CHORD_SEC + random.nextFloat(0, 0.4),
            gain: (side === 0 ? 1 : 0.5) * 0.84 ** noteIndex,
            pan: 0.8 * side,
          });
        }
      }
    }
  },
};
