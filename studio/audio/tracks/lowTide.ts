import { renderNoise } from '../effects';
import type { StereoMix } from '../mix';
import type { SeededRandom } from '../random';
import { easeInOut, type Signal } from '../signal';
import type { Track } from '../track';

const WAVE_SEC = 16;
const FOAM_DELAY_SEC = 1.4;

/** A wave is a low band (water) and a delayed high band (foam), repeated from left to right. */
function addWave(mix: StereoMix, random: SeededRandom, waveStartSec: number): void {
  const amplitude = random.nextFloat(0.65, 1);
  const attackSec = random.nextFloat(2.6, 3.8);

  function getEnvelope(time: number, decaySec: number): number {
    const decay = Math.exp(-Math.max(0, time - attackSec) / decaySec);
    return easeInOut(time / attackSec) ** 2 * decay * easeInOut((WAVE_SEC - time) / 4);
  }

  for (const [index, pan] of [-0.8, 0, 0.8].entries()) {
    const startSec = waveStartSec + index * random.nextFloat(0.3, 0.6);
    const waterModulation = random.createCurve(0.16, 0.8, 1);
    const foamModulation = random.createCurve(0.012, 0.45, 1);
    const water = renderNoise(random, WAVE_SEC, {
      centreHz: (time) => 200 + 620 * amplitude * getEnvelope(time, 3.5),
      envelope: (time) => getEnvelope(time, 2) * waterModulation(time),
    });
    const foam = renderNoise(random, WAVE_SEC, {
      centreHz: (time) => 1700 + 170 * time,
      envelope: (time) => getEnvelope(time, 2.8) * foamModulation(time),
    });
    mix.addMono(water, { startSec, gain: 0.75 * amplitude, pan });
    mix.addMono(foam, { startSec: startSec + FOAM_DELAY_SEC, gain: 0.22 * amplitude, pan });
  }
}

/** One wave about every ten seconds, over the rumble of distant surf. */
export const lowTide: Track = {
  id: 'low-tide',
  durationSec: 300,
  reverb: { decaySec: 1, wetGain: 0.15 },
  fillMix(mix, random) {
    const renderRumble = (): Signal =>
      renderNoise(random, mix.durationSec, {
        centreHz: random.createCurve(7, 170, 300),
        envelope: random.createCurve(5, 0.7, 1),
      });
    mix.addStereo(renderRumble, { gain: 0.3 });

    for (const startSec of random.generateOnsets(0.5, mix.durationSec - 8, [7.5, 11.5])) {
      addWave(mix, random, startSec);
    }
  },
};
