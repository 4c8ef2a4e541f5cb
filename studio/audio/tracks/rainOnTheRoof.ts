import { renderBubble, renderClick, renderNoise } from '../effects';
import type { Signal } from '../signal';
import type { Track } from '../track';

const DRIPS = [
  { frequency: 760, gapSec: 1.9, pan: -0.6 },
  { frequency: 1080, gapSec: 3.1, pan: 0.5 },
];

/** Rain of varying intensity: background noise, small and large drops, and two slow drips. */
export const rainOnTheRoof: Track = {
  id: 'rain-on-the-roof',
  durationSec: 240,
  reverb: { decaySec: 0.7, wetGain: 0.3 },
  fillMix(mix, random) {
    const envelope = random.createCurve(17, 0.6, 1);
    const renderHiss = (): Signal =>
      renderNoise(random, mix.durationSec, { centreHz: (time) => 1900 * envelope(time), envelope });
    const renderRumble = (): Signal =>
      renderNoise(random, mix.durationSec, { centreHz: () => 260, envelope });
    mix.addStereo(renderHiss, { gain: 0.065 });
    mix.addStereo(renderRumble, { gain: 0.09 });

    for (const startSec of random.generateOnsets(0, mix.durationSec, [0, 0.016])) {
      const smallDrop = renderClick(random, random.nextFrequency(1200, 5200), 0.0016);
      const gain = 0.7 * envelope(startSec) * random.nextFloat(0.3, 1) ** 5;
      mix.addMono(smallDrop, { startSec, gain, pan: random.nextFloat(-1, 1) });
    }
    for (const startSec of random.generateOnsets(0, mix.durationSec, [0, 0.11])) {
      const largeDrop = renderClick(random, random.nextFrequency(380, 1300), 0.006);
      const gain = 0.75 * envelope(startSec) * random.nextFloat(0.3, 1) ** 2;
      mix.addMono(largeDrop, { startSec, gain, pan: random.nextFloat(-0.8, 0.8) });
    }
    for (const { frequency, gapSec, pan } of DRIPS) {
      for (const startSec of random.generateOnsets(4 * gapSec, mix.durationSec, [
        gapSec * 0.6,
        gapSec * 1.5,
      ])) {
        const drip = renderBubble(frequency * random.nextFloat(0.85, 1.15), 0.12);
        mix.addMono(drip, { startSec, gain: random.nextFloat(0.1, 0.2), pan });
      }
    }
  },
};
