import { renderBubble, renderNoise } from '../effects';
import type { StereoMix } from '../mix';
import type { SeededRandom } from '../random';
import { renderSignal, type Signal, TAU } from '../signal';
import type { Track } from '../track';

type Sweep = [offsetSec: number, durationSec: number, startHz: number, endHz: number];

const BIRD_CALLS: Sweep[][] = [
  [
    [0, 0.3, 3100, 3000],
    [0.42, 0.38, 2560, 2480],
  ],
  [
    [0, 0.09, 2300, 3300],
    [0.17, 0.09, 2400, 3500],
    [0.36, 0.22, 3600, 2500],
    [0.7, 0.12, 2700, 3000],
  ],
  Array.from({ length: 9 }, (_, index) => [index * 0.085, 0.05, 4300 - index * 70, 3400 - index * 50]),
  [
    [0, 0.16, 1500, 1950],
    [0.24, 0.12, 2100, 1800],
    [0.42, 0.3, 1750, 2250],
  ],
];

/** A linear frequency sweep with a 38 Hz vibrato. */
function renderSweep(durationSec: number, startHz: number, endHz: number): Signal {
  return renderSignal(durationSec, (time) => {
    const phase = TAU * time * (startHz + ((endHz - startHz) * time) / (2 * durationSec));
    const vibrato = 0.9 * Math.sin(TAU * 38 * time);
    return Math.sin(phase + vibrato) * Math.sin((Math.PI * time) / durationSec) ** 2;
  });
}

function addBubbles(mix: StereoMix, random: SeededRandom, centrePan: number): void {
  const fastEnvelope = random.createCurve(0.11, 0.25, 1);
  const slowEnvelope = random.createCurve(13, 0.65, 1);
  const pitchRatio = random.createCurve(0.23, 0.75, 1.3);
  for (const startSec of random.generateOnsets(0, mix.durationSec, [0, 0.014])) {
    const frequency = random.nextFrequency(450, 4400) * pitchRatio(startSec);
    const amplitude = random.nextFloat(0.2, 1) ** 3 * (500 / frequency) ** 0.15;
    mix.addMono(renderBubble(frequency, random.nextFloat(0.03, 0.14)), {
      startSec,
      gain: 0.5 * amplitude * fastEnvelope(startSec) * slowEnvelope(startSec),
      pan: centrePan + random.nextFloat(-0.3, 0.3),
    });
  }
}

function addBirds(mix: StereoMix, random: SeededRandom): void {
  for (const callStartSec of random.generateOnsets(7, mix.durationSec - 8, [2.5, 8])) {
    const pitchRatio = random.nextFloat(0.95, 1.05);
    const gain = random.nextFloat(0.05, 0.13);
    const pan = random.nextFloat(-0.9, 0.9);
    for (const [offsetSec, durationSec, startHz, endHz] of random.pickItem(BIRD_CALLS)) {
      const sweep = renderSweep(durationSec, startHz * pitchRatio, endHz * pitchRatio);
      mix.addMono(sweep, { startSec: callStartSec + offsetSec, gain, pan });
    }
  }
}

/** Bubbles at three stereo positions over steady noise, with four bird calls. */
export const forestStream: Track = {
  id: 'forest-stream',
  durationSec: 210,
  reverb: { decaySec: 1.4, wetGain: 0.2 },
  fillMix(mix, random) {
    const renderBackground = (): Signal =>
      renderNoise(random, mix.durationSec, {
        centreHz: () => 700,
        envelope: random.createCurve(0.4, 0.75, 1),
      });
    mix.addStereo(renderBackground, { gain: 0.15 });
    for (const pan of [-0.6, 0, 0.6]) addBubbles(mix, random, pan);
    addBirds(mix, random);
  },
};
