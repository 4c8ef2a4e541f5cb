import { renderPiano } from '../instruments';
import { parseChord, parseMelody } from '../notation';
import type { Track } from '../track';

const BEATS_PER_BAR = 3;

/** The beat of the bar on which each note of its chord starts. */
const ARPEGGIO_BEATS = [0, 0.5, 1, 2];

const C = 'C3 G3 E4 G3';
const G = 'G2 D3 B3 D4';
const G_OVER_B = 'B2 G3 D4 G3';
const A_MINOR = 'A2 E3 C4 E4';
const E_MINOR = 'E3 G3 B3 E4';
const F = 'F2 C3 A3 C4';
const D_MINOR = 'D3 A3 F4 A3';

const VERSE = {
  chords: [C, G_OVER_B, A_MINOR, E_MINOR, F, C, D_MINOR, G, C, G_OVER_B, A_MINOR, E_MINOR, F, G, C, C],
  melody: `E5:2 G4 | D5:2 G4 | C5 B4 C5 | G4:3 | A4 C5 F5 | E5:2 C5 | D5:1.5 C5:.5 A4 | B4:2 - |
         E5:2 G5 | D5:2 B4 | C5 D5 E5 | B4:2 G4 | A4 C5 E5 | D5:2 B4 | C5:3 | -:3`,
};
const BRIDGE = {
  chords: [F, G, E_MINOR, A_MINOR, D_MINOR, G, C, C, F, G, E_MINOR, A_MINOR, D_MINOR, F, G, G],
  melody: `A5:2 G5:.5 F5:.5 | G5:2 D5 | E5 G5 B5 | A5:2 E5 | F5:1.5 E5:.5 D5 | D5 B4 D5 | E5:3 | - C5 E5 |
         A5:2 C6 | B5:2 G5 | G5 E5 B4 | C5:2 E5 | F5:2 A4 | C5:2 A4 | D5:3 | -:3`,
};
const INTRO = { chords: [C, F, C, G], melody: '-:12' };
const OUTRO = {
  chords: [A_MINOR, E_MINOR, F, C, D_MINOR, G, F, C],
  melody: 'E5:3 | B4:3 | A4:2 C5 | G4:3 | F4 A4 D5 | B4:3 | A4:3 | C5:6',
};
const SECTIONS = [INTRO, VERSE, BRIDGE, VERSE, OUTRO];

/** 60 beats a minute, with a rubato whose period is four bars. */
function getOnsetSec(beat: number): number {
  return 2 + beat - 0.09 * Math.sin((beat * Math.PI) / 6);
}

/** A slow waltz for felt piano. */
export const theWayHome: Track = {
  id: 'the-way-home',
  durationSec: 188,
  reverb: { decaySec: 3, wetGain: 0.24 },
  fillMix(mix, random) {
    const barChords = SECTIONS.flatMap(({ chords }) => chords).map(parseChord);
    for (const [barIndex, chord] of barChords.entries()) {
      for (const [noteIndex, frequency] of chord.entries()) {
        const beat = ARPEGGIO_BEATS[noteIndex]!;
        const note = renderPiano(frequency, 3.7 - beat, random.nextFloat(0.42, 0.52));
        const startSec = getOnsetSec(BEATS_PER_BAR * barIndex + beat) + random.nextFloat(0, 0.015);
        mix.addMono(note, { startSec, pan: -0.25 });
      }
    }

    const notes = parseMelody(SECTIONS.map(({ melody }) => melody).join(' '));
    for (const { frequency, startBeat, beatCount } of notes) {
      const accent = startBeat % BEATS_PER_BAR === 0 ? 0.1 : 0;
      const note = renderPiano(frequency, beatCount + 0.7, random.nextFloat(0.62, 0.72) + accent);
      mix.addMono(note, { startSec: getOnsetSec(startBeat) + random.nextFloat(0.01, 0.03), pan: 0.2 });
    }
  },
};
