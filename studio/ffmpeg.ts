import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs ffmpeg and returns its log. A single thread and `-bitexact` make the output reproducible. */
export async function runFfmpeg(argumentGroups: string[][], outputPath: string): Promise<string> {
  const { stderr } = await promisify(execFile)('ffmpeg', [
    ...['-hide_banner', '-nostats', '-y', '-filter_threads', '1', '-filter_complex_threads', '1'],
    ...argumentGroups.flat(),
    ...['-threads', '1', '-bitexact', outputPath],
  ]);
  return stderr;
}
