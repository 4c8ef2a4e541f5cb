import { renderPad, renderPiano } from '../audio/instruments';
import { parseChord } from '../audio/notation';
import type { Track } from '../audio/track';

const CHORDS = ['F3 C4 A4', 'D3 A3 F4', 'Bb2 F3 D4', 'C3 G3 E4'].map(parseChord);
const CHORD_SEC = 8;
const PAD_SEC = 12;

/** Quiet pads and sparse piano notes, which `lectureId` seeds. */
export function createBackgroundTrack(lectureId: string, durationSec: number): Track {
  return {
    id: lectureId,
    durationSec,
    reverb: { decaySec: 4, wetGain: 0.3 },
    fillMix(mix, random) {
      for (let chordIndex = 0; chordIndex * CHORD_SEC < durationSec; chordIndex++) {
        const startSec = chordIndex * CHORD_SEC;
        const chord = CHORDS[chordIndex % CHORDS.length]!;
        for (const [noteIndex, frequency] of chord.entries()) {
          const pad = renderPad(frequency, PAD_SEC, (time) => Math.sin((Math.PI * time) / PAD_SEC));
          const pianoNote = renderPiano(2 * random.pickItem(chord), 5, 0.4);
          mix.addMono(pad, { startSec, gain: 0.06 });
          mix.addMono(pianoNote, { startSec: startSec + 2 * (noteIndex + 1) });
        }
      }
    },
  };
}
