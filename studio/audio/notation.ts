export interface Note {
  frequency: number;
  startBeat: number;
  beatCount: number;
}

const SEMITONES_FROM_A: Record<string, number> = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };
const ACCIDENTALS: Record<string, number> = { b: -1, '': 0, '#': 1 };

/** Returns the frequency of a note name such as `A4`, `F#3` or `Db5`. */
export function parsePitch(name: string): number {
  const [, letter, accidental = '', octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  if (!letter) throw new Error(`Invalid note name "${name}": expected a name such as A4, F#3 or Db5.`);
  const semitonesFromA4 = SEMITONES_FROM_A[letter]! + ACCIDENTALS[accidental]! + 12 * (Number(octave) - 4);
  return 440 * 2 ** (semitonesFromA4 / 12);
}

/** Returns the frequencies of space-separated note names. */
export function parseChord(names: string): number[] {
  return names.split(' ').map(parsePitch);
}

/** Parses `E5:2 D5 | -:3`. `:n` is a length in beats (default 1), `-` is a rest and `|` is a bar line. */
export function parseMelody(notation: string): Note[] {
  const notes: Note[] = [];
  let startBeat = 0;
  for (const token of notation.match(/[^\s|]+/g) ?? []) {
    const [name = '', length = '1'] = token.split(':');
    const beatCount = Number(length);
    if (name !== '-') notes.push({ frequency: parsePitch(name), startBeat, beatCount });
    startBeat += beatCount;
  }
  return notes;
}
