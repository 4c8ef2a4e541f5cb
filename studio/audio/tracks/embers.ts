import { renderClick, renderNoise } from '../effects';
import type { StereoMix } from '../mix';
import type { SeededRandom } from '../random';
import { renderSignal, type Signal, TAU } from '../signal';
import type { Track } from '../track';

const CRICKETS = [
  { frequency: 3900, gapSec: 0.74, pan: -0.8 },
  { frequency: 4350, gapSec: 0.97, pan: 0.75 },
];

function addFlames(mix: StereoMix, random: SeededRandom): void {
  const slowEnvelope = random.createCurve(9, 0.7, 1);
  const fastEnvelope = random.createCurve(0.13, 0.65, 1);
  const renderRumble = (): Signal =>
    renderNoise(random, mix.durationSec, {
      centreHz: random.createCurve(0.7, 110, 240),
      envelope: (time) => slowEnvelope(time) * fastEnvelope(time),
    });
  const renderHiss = (): Signal =>
    renderNoise(random, mix.durationSec, { centreHz: () => 2800, envelope: random.createCurve(1.3, 0.1, 1) });
  mix.addStereo(renderRumble, { gain: 0.34 });
  mix.addStereo(renderHiss, { gain: 0.025 });
}

function addCrackle(mix: StereoMix, random: SeededRandom): void {
  for (const startSec of random.generateOnsets(0, mix.durationSec, [0, 0.07])) {
    const click = renderClick(random, random.nextFrequency(1500, 6000), 0.0008);
    const gain = 0.8 * random.nextFloat(0.3, 1) ** 3;
    mix.addMono(click, { startSec, gain, pan: random.nextFloat(-0.6, 0.6) });
  }
  for (const burstStartSec of random.generateOnsets(1, mix.durationSec, [0.1, 1.3])) {
    const frequency = random.nextFrequency(650, 2600);
    const pan = random.nextFloat(-0.5, 0.5);
    const burstEndSec = burstStartSec + random.nextFloat(0.01, 0.22);
    for (const startSec of random.generateOnsets(burstStartSec, burstEndSec, [0.008, 0.07])) {
      const detuneRatio = random.nextFloat(0.8, 1.25);
      const click = renderClick(random, frequency * detuneRatio, random.nextFloat(0.001, 0.004));
      mix.addMono(click, { startSec, gain: random.nextFloat(0.3, 0.85), pan });
    }
  }
}

function renderChirp(frequency: number): Signal {
  const pulseSec = 0.036;
  return renderSignal(
    4 * pulseSec,
    (time) => Math.sin(TAU * frequency * time) * Math.sin((Math.PI * time) / pulseSec) ** 4,
  );
}

function addCrickets(mix: StereoMix, random: SeededRandom): void {
  for (const { frequency, gapSec, pan } of CRICKETS) {
    const chirp = renderChirp(frequency);
    const envelope = random.createCurve(11, -0.4, 1);
    for (const startSec of random.generateOnsets(5, mix.durationSec, [gapSec * 0.95, gapSec * 1.05])) {
      mix.addMono(chirp, { startSec, gain: 0.022 * Math.max(0, envelope(startSec)), pan });
    }
  }
}

/** A low fire that crackles in bursts, and two distant crickets. */
export const embers: Track = {
  id: 'embers',
  durationSec: 210,
  reverb: { decaySec: 0.6, wetGain: 0.2 },
  fillMix(mix, random) {
    addFlames(mix, random);
    addCrackle(mix, random);
    addCrickets(mix, random);
  },
};
