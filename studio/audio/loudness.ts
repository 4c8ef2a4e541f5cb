import { runFfmpeg } from '../ffmpeg';

interface Loudness {
  integratedLufs: number;
  rangeLu: number;
  truePeakDb: number;
}

/** Measures the file at `path` according to EBU R 128. */
export async function measureLoudness(path: string): Promise<Loudness> {
  const log = await runFfmpeg([['-i', path, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null']], '-');
  const summary = log.slice(log.lastIndexOf('Summary:'));
  const parseValue = (label: string): number => Number(new RegExp(` ${label}: +(\\S+)`).exec(summary)?.[1]);
  return { integratedLufs: parseValue('I'), rangeLu: parseValue('LRA'), truePeakDb: parseValue('Peak') };
}
