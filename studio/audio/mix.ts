import { SAMPLE_RATE, type Signal } from './signal';

interface MixOptions {
  startSec?: number;
  gain?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
}

export class StereoMix {
  /** Interleaved left and right samples. */
  readonly samples: Float32Array;

  constructor(readonly durationSec: number) {
    this.samples = new Float32Array(2 * Math.round(durationSec * SAMPLE_RATE));
  }

  /** Adds `signal` with constant-power panning. Samples past the end of the mix are dropped. */
  addMono(signal: Signal, { startSec = 0, gain = 1, pan = 0 }: MixOptions): void {
    const angle = ((pan + 1) * Math.PI) / 4;
    const leftGain = gain * Math.cos(angle);
    const rightGain = gain * Math.sin(angle);
    const offset = Math.round(startSec * SAMPLE_RATE);
    const sampleCount = Math.min(signal.length, this.samples.length / 2 - offset);
    for (let index = 0; index < sampleCount; index++) {
      this.samples[2 * (offset + index)]! += signal[index]! * leftGain;
      this.samples[2 * (offset + index) + 1]! += signal[index]! * rightGain;
    }
  }

  /** Calls `renderChannel` once per side, so that noise is decorrelated between the channels. */
  addStereo(renderChannel: () => Signal, options: Omit<MixOptions, 'pan'>): void {
    for (const pan of [-0.7, 0.7]) this.addMono(renderChannel(), { ...options, pan });
  }
}
