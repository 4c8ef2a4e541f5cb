import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runInTempDirectory } from '../content';
import { runFfmpeg } from '../ffmpeg';
import { measureLoudness } from './loudness';
import { StereoMix } from './mix';
import { SeededRandom } from './random';
import { createFilter, easeInOut, renderSignal, SAMPLE_RATE } from './signal';
import type { Reverb, Track } from './track';

const FADE_IN_SEC = 3;
const FADE_OUT_SEC = 8;

/** -4 dBFS, which leaves headroom for the encoder's overshoot. */
const LIMITER_CEILING = 0.63;

interface MasterOptions {
  targetLufs: number;
  encoderArguments: string[];
}

/** A unit impulse for the dry signal, followed by decaying noise under a falling low-pass cutoff. */
function renderImpulseResponse({ decaySec, wetGain }: Reverb, random: SeededRandom): StereoMix {
  const response = new StereoMix(decaySec);
  for (const pan of [-1, 1]) {
    const applyLowpass = createFilter('lowpass');
    const tail = renderSignal(decaySec, (time) => {
      const progress = time / decaySec;
      const noise = applyLowpass(random.nextFloat(-1, 1), 6000 * 0.2 ** progress);
      return noise * 0.001 ** progress * easeInOut(time / 0.03);
    });
    const energy = tail.reduce((sum, sample) => sum + sample * sample, 0);
    response.addMono(Float32Array.of(1), { pan });
    response.addMono(tail, { startSec: 0.015, gain: wetGain / Math.sqrt(energy), pan });
  }
  return response;
}

/** Writes `mix` to `path` as raw PCM, and returns the ffmpeg arguments that read it. */
async function writePcmInput(path: string, mix: StereoMix): Promise<string[]> {
  await writeFile(path, mix.samples);
  return ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', path];
}

/** Renders `track`, applies reverb and fades, normalizes it to `targetLufs` and encodes it as AAC-LC. */
export async function masterTrack(
  track: Track,
  outputPath: string,
  { targetLufs, encoderArguments }: MasterOptions,
): Promise<void> {
  const random = new SeededRandom(track.id);
  const dryMix = new StereoMix(track.durationSec);
  track.fillMix(dryMix, random);
  const impulseResponse = renderImpulseResponse(track.reverb, random);
  const filters = [
    'afir=gtype=none',
    'highpass=f=45',
    `afade=t=in:d=${FADE_IN_SEC}:curve=hsin`,
    `afade=t=out:st=${track.durationSec - FADE_OUT_SEC}:d=${FADE_OUT_SEC}:curve=hsin`,
  ];

  await runInTempDirectory(async (directory) => {
    const wetPath = join(directory, 'wet.wav');
    await runFfmpeg(
      [
        await writePcmInput(join(directory, 'dry.pcm'), dryMix),
        await writePcmInput(join(directory, 'impulse.pcm'), impulseResponse),
        ['-filter_complex', filters.join(), '-c:a', 'pcm_f32le'],
      ],
      wetPath,
    );
    const gainDb = targetLufs - (await measureLoudness(wetPath)).integratedLufs;
    await runFfmpeg(
      [
        ['-i', wetPath, '-af', `volume=${gainDb}dB,alimiter=limit=${LIMITER_CEILING}:level=false`],
        // At low bit rates, noise substitution, noise shaping and intensity stereo add clicks to pure tones.
        ['-c:a', 'aac', '-aac_pns', '0', '-aac_tns', '0', '-aac_is', '0'],
        [...encoderArguments, '-movflags', '+faststart'],
      ],
      outputPath,
    );
  });
}
