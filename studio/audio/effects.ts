import type { SeededRandom } from './random';
import { createFilter, type Curve, easeInOut, renderSignal, type Signal, TAU } from './signal';

/** Band-passed noise, used for wind, water, flames and breath. */
export function renderNoise(
  random: SeededRandom,
  durationSec: number,
  { centreHz, envelope }: { centreHz: Curve; envelope: Curve },
): Signal {
  const applyBandpass = createFilter('bandpass', 0.5);
  const applyLowpass = createFilter('lowpass', 0.5);
  return renderSignal(durationSec, (time) => {
    const frequency = centreHz(time);
    const band = applyBandpass(random.nextFloat(-1, 1), frequency);
    // Bandwidth grows with the centre frequency. This factor keeps the power constant.
    const compensation = Math.sqrt(1000 / frequency);
    return applyLowpass(band, Math.min(frequency * 5, 9000)) * envelope(time) * compensation;
  });
}

/** A damped sine whose frequency rises by the fraction `riseRate` per time constant. */
export function renderBubble(frequency: number, riseRate: number): Signal {
  const damping = 0.043 * frequency + 0.0014 * frequency ** 1.5;
  return renderSignal(6 / damping, (time) => {
    const phase = TAU * frequency * time * (1 + (riseRate * damping * time) / 2);
    return Math.sin(phase) * Math.exp(-damping * time) * easeInOut(time / 0.0015);
  });
}

/** A short resonant noise burst, used for raindrops and crackling wood. */
export function renderClick(random: SeededRandom, frequency: number, decaySec: number): Signal {
  const applyBandpass = createFilter('bandpass', 1.8);
  return renderSignal(decaySec * 7, (time) => {
    const envelope = Math.exp(-time / decaySec) * easeInOut(time / 0.0004);
    return applyBandpass(random.nextFloat(-1, 1) * envelope * Math.sqrt(2000 / frequency), frequency);
  });
}
