import { renderNoise } from '../effects';
import { renderKalimba, renderMarimba } from '../instruments';
import { parseChord, parseMelody } from '../notation';
import type { SeededRandom } from '../random';
import { easeInOut, type Signal } from '../signal';
import type { Track } from '../track';

const BEAT_SEC = 60 / 92;
const BEATS_PER_BAR = 4;

const A = 'A2 A3 C#4 E4';
const D = 'D3 A3 D4 F#4';
const E = 'E3 G#3 B3 E4';
const F_SHARP_MINOR = 'F#2 A3 C#4 F#4';
const B_MINOR = 'B2 B3 D4 F#4';

const INTRO = { chords: [A, D, A, E], melody: '-:16' };
const VERSE = {
  chords: [A, E, F_SHARP_MINOR, D, A, E, D, A],
  melody: `C#5 E5:.5 E5:1.5 C#5 | B4:1.5 C#5:.5 B4:2 | A4 C#5:.5 F#5:1.5 E5 | F#5:1.5 E5:.5 D5:2 |
         C#5 E5:.5 A5:1.5 E5 | G#5:1.5 F#5:.5 E5:2 | F#5 E5:.5 D5:1.5 B4 | A4:4`,
};
const CHORUS = {
  chords: [D, E, A, F_SHARP_MINOR, B_MINOR, E, D, E],
  melody: `A5:1.5 F#5:1.5 A5 | B5:1.5 G#5:1.5 E5 | A5 B5:.5 C#6:1.5 B5 | A5:3 F#5 |
         D5:1.5 F#5:1.5 B5 | G#5:1.5 E5:1.5 B4 | D5 E5:.5 F#5:1.5 A5 | E5:4`,
};
const OUTRO = { chords: [D, A], melody: 'F#5:2 D5:2 | C#5:2 E5:2 | A5:4' };
const SECTIONS = [INTRO, VERSE, VERSE, CHORUS, VERSE, INTRO, CHORUS, VERSE, VERSE, INTRO, OUTRO];

/** The index of the chord note played on each half beat of a bar. Index 0 is the bass. */
const ARPEGGIO = [0, 2, 3, 0, 1, 3, 2, 3];
const FIRST_SHAKER_BAR = INTRO.chords.length + VERSE.chords.length;

/** Delays off-beats for swing, and adds up to 10 ms of jitter. */
function getOnsetSec(beat: number, random: SeededRandom): number {
  return 1 + (beat + (beat % 1) * 0.1) * BEAT_SEC + random.nextFloat(0, 0.01);
}

function renderShaker(random: SeededRandom): Signal {
  return renderNoise(random, 0.2, {
    centreHz: () => 5500,
    envelope: (time) => easeInOut(time / 0.015) * Math.exp(-time / 0.03),
  });
}

/** A major-key kalimba melody over a marimba arpeggio and a shaker. */
export const freshWind: Track = {
  id: 'fresh-wind',
  durationSec: 189,
  reverb: { decaySec: 1.8, wetGain: 0.18 },
  fillMix(mix, random) {
    const barChords = SECTIONS.flatMap(({ chords }) => chords).map(parseChord);
    for (const [barIndex, chord] of barChords.entries()) {
      for (const [stepIndex, noteIndex] of ARPEGGIO.entries()) {
        const startSec = getOnsetSec(BEATS_PER_BAR * barIndex + stepIndex / 2, random);
        const gain = random.nextFloat(0.42, 0.56);
        mix.addMono(renderMarimba(chord[noteIndex]!), { startSec, gain, pan: 0.2 * noteIndex - 0.45 });
        if (barIndex >= FIRST_SHAKER_BAR) {
          const isOffBeat = stepIndex % 2 === 1;
          mix.addMono(renderShaker(random), { startSec, gain: isOffBeat ? 0.55 : 0.25, pan: 0.55 });
        }
      }
    }

    for (const { frequency, startBeat } of parseMelody(SECTIONS.map(({ melody }) => melody).join(' '))) {
      const startSec = getOnsetSec(startBeat, random);
      mix.addMono(renderKalimba(frequency), { startSec, gain: random.nextFloat(0.46, 0.56), pan: 0.2 });
    }
  },
};
