import { type Curve, easeInOut, renderSignal, SAMPLE_RATE, type Signal, TAU } from './signal';

type Mode = [frequency: number, amplitude: number, decaySec: number];

const MAX_MODE_HZ = SAMPLE_RATE * 0.4;

/** Modal synthesis: sums one two-pole resonator per mode, and fades out over the last quarter. */
function renderModes(modes: Mode[], durationSec: number, attackSec: number): Signal {
  const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE));
  for (const [frequency, amplitude, decaySec] of modes) {
    if (frequency >= MAX_MODE_HZ) continue;
    const poleAngle = (TAU * frequency) / SAMPLE_RATE;
    const poleRadius = Math.exp(-1 / (decaySec * SAMPLE_RATE));
    const feedback = 2 * poleRadius * Math.cos(poleAngle);
    let previous = 0;
    let current = amplitude * Math.sin(poleAngle);
    for (let index = 0; index < samples.length; index++) {
      samples[index]! += current;
      const next = feedback * current - poleRadius * poleRadius * previous;
      previous = current;
      current = next;
    }
  }
  return samples.map((sample, index) => {
    const attack = easeInOut(index / SAMPLE_RATE / attackSec);
    const release = easeInOut(4 * (1 - index / samples.length));
    return sample * attack * release;
  });
}

/** A felt piano: two detuned, slightly inharmonic strings. `velocity` is from 0 to 1. */
export function renderPiano(frequency: number, durationSec: number, velocity: number): Signal {
  const sustainSec = 2.6 * (260 / frequency) ** 0.5;
  const modes: Mode[] = [];
  for (let harmonic = 1; harmonic <= 14; harmonic++) {
    const partialHz = frequency * harmonic * Math.sqrt(1 + 0.0003 * harmonic ** 2);
    const rolloff = Math.exp(-(partialHz - frequency) / (600 + 1300 * velocity));
    const amplitude = (velocity * rolloff * Math.abs(Math.sin(harmonic * 0.4))) / harmonic ** 1.6;
    const decaySec = sustainSec / harmonic ** 0.6;
    modes.push([partialHz, amplitude * 1.4, decaySec * 0.22], [partialHz * 1.0007, amplitude, decaySec]);
  }
  return renderModes(modes, durationSec, 0.007);
}

/** Each mode is a detuned pair, which beats slowly. */
export function renderSingingBowl(frequency: number, durationSec: number): Signal {
  const modes = [1, 2.77, 5.18, 8.16, 11.7].flatMap((ratio, index): Mode[] => {
    const amplitude = 0.42 ** index;
    const decaySec = durationSec / (3.6 + 2.4 * index);
    const beatHz = frequency / 300 + 0.7 * index;
    return [
      [frequency * ratio, amplitude, decaySec],
      [frequency * ratio + beatHz, amplitude * 0.4, decaySec],
    ];
  });
  return renderModes(modes, durationSec, 0.018);
}

export function renderMarimba(frequency: number): Signal {
  const decaySec = 0.42 * (260 / frequency) ** 0.6;
  const modes: Mode[] = [
    [frequency, 1, decaySec],
    [frequency * 4, 0.26, decaySec / 4],
    [frequency * 9.9, 0.05, decaySec / 12],
  ];
  return renderModes(modes, decaySec * 6, 0.003);
}

export function renderKalimba(frequency: number): Signal {
  const modes: Mode[] = [
    [frequency, 1, 0.65],
    [frequency * 2, 0.12, 0.35],
    [frequency * 3, 0.04, 0.2],
    [frequency * 6.1, 0.1, 0.04],
  ];
  return renderModes(modes, 3.5, 0.003);
}

/** A plucked steel string. `pitchBend` is in semitones, and is applied by resampling. */
export function renderZither(frequency: number, pitchBend: Curve = () => 0): Signal {
  const durationSec = 5;
  const modes: Mode[] = [];
  for (let harmonic = 1; harmonic <= 16; harmonic++) {
    const partialHz = frequency * harmonic;
    const amplitude = (Math.sin(harmonic * 0.5) / harmonic ** 1.5) * Math.exp(-partialHz / 5000);
    modes.push([partialHz, amplitude, 1.7 / harmonic ** 0.65]);
  }
  const source = renderModes(modes, durationSec, 0.003);
  let readPosition = 0;
  return renderSignal(durationSec, (time) => {
    const index = Math.floor(readPosition);
    const fraction = readPosition - index;
    readPosition += 2 ** (pitchBend(time) / 12);
    return (source[index] ?? 0) * (1 - fraction) + (source[index + 1] ?? 0) * fraction;
  });
}

/** A sustained tone that becomes louder and brighter as `envelope` rises from 0 to 1. */
export function renderPad(frequency: number, durationSec: number, envelope: Curve): Signal {
  return renderSignal(durationSec, (time) => {
    const amplitude = envelope(time);
    const phase = TAU * frequency * time;
    // The closed form of a harmonic series in which each amplitude is `ratio` times the previous one.
    const ratio = 0.15 + 0.3 * amplitude;
    return (amplitude * Math.sin(phase)) / (1 + ratio * ratio - 2 * ratio * Math.cos(phase));
  });
}
