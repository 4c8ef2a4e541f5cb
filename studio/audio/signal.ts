export const SAMPLE_RATE = 32_000;
export const TAU = 2 * Math.PI;

/** Mono samples at `SAMPLE_RATE`. */
export type Signal = Float32Array;

/** A value as a function of time in seconds. */
export type Curve = (time: number) => number;

type Filter = (input: number, cutoffHz: number) => number;

export function renderSignal(durationSec: number, getSample: Curve): Signal {
  const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) samples[index] = getSample(index / SAMPLE_RATE);
  return samples;
}

/** Smoothstep, with `progress` clamped to [0, 1]. */
export function easeInOut(progress: number): number {
  const clamped = Math.min(1, Math.max(0, progress));
  return clamped * clamped * (3 - 2 * clamped);
}

/** A state-variable filter, which stays stable while its cutoff is modulated. */
export function createFilter(type: 'lowpass' | 'bandpass', q = 0.7): Filter {
  let bandState = 0;
  let lowState = 0;
  return (input, cutoffHz) => {
    const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
    const band = (bandState + gain * (input - lowState)) / (1 + gain * (gain + 1 / q));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return type === 'lowpass' ? low : band / q;
  };
}
