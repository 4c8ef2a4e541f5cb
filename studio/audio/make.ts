import { CONTENT_DIRECTORY, selectByIds } from '../content';
import { measureLoudness } from './loudness';
import { masterTrack } from './master';
import { embers } from './tracks/embers';
import { forestStream } from './tracks/forestStream';
import { freshWind } from './tracks/freshWind';
import { lightsOff } from './tracks/lightsOff';
import { lotusPond } from './tracks/lotusPond';
import { lowTide } from './tracks/lowTide';
import { rainOnTheRoof } from './tracks/rainOnTheRoof';
import { slowBells } from './tracks/slowBells';
import { slowBreath } from './tracks/slowBreath';
import { theWayHome } from './tracks/theWayHome';

const NATURE_TRACKS = [lowTide, rainOnTheRoof, forestStream, embers];
const MUSIC_TRACKS = [lightsOff, slowBreath, theWayHome, slowBells, lotusPond, freshWind];

const TARGET_LUFS = -20;
const TOLERANCE_LU = 1;
const MAX_TRUE_PEAK_DB = -1;

async function verifyLoudness(id: string, path: string): Promise<void> {
  const { integratedLufs, rangeLu, truePeakDb } = await measureLoudness(path);
  console.log(`${id}: ${integratedLufs} LUFS, range ${rangeLu} LU, true peak ${truePeakDb} dBTP`);
  const isInRange = Math.abs(integratedLufs - TARGET_LUFS) <= TOLERANCE_LU && truePeakDb <= MAX_TRUE_PEAK_DB;
  if (!isInRange) {
    throw new Error(
      `${id}: expected ${TARGET_LUFS} ±${TOLERANCE_LU} LUFS and at most ${MAX_TRUE_PEAK_DB} dBTP.`,
    );
  }
}

export async function makeAudio(ids: string[]): Promise<void> {
  for (const track of selectByIds([...NATURE_TRACKS, ...MUSIC_TRACKS], ids)) {
    const outputPath = `${CONTENT_DIRECTORY}/audio/${track.id}.m4a`;
    // Broadband noise needs a higher bit rate than tonal music to avoid coding artefacts.
    const bitRate = NATURE_TRACKS.includes(track) ? '88k' : '64k';
    const encoderArguments = ['-b:a', bitRate, '-cutoff', '10000'];
    await masterTrack(track, outputPath, { targetLufs: TARGET_LUFS, encoderArguments });
    await verifyLoudness(track.id, outputPath);
  }
}
