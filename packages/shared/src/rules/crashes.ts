import { CRASH_FRAMES, type CrashFrame, type CrashReport } from '../schemas/crash';

// V8 and Hermes write `at name (file:1:2)`; Safari and Firefox write `name@file:1:2`.
const NAME = /^\s*(?:at (?:async |new )?)?([\w$.<>?]{1,120})(?: \(|@)/;
const PLACE = /([\w.+-]{1,100}\.(?:js|ts|bundle|jsbundle|hbc))(?:[?/]\S*)?:(\d{1,9}):(\d{1,9})\)?$/;

function frameOf(text: string): CrashFrame | [] {
  const [, file, line, column] = PLACE.exec(text) ?? [];
  return file ? { name: NAME.exec(text)?.[1] ?? '', file, line: Number(line), column: Number(column) } : [];
}

/** An error's kind and its place in the code. Its message may quote an entry, so that is cut out first. */
export function describeCrash(error: unknown): Pick<CrashReport, 'errorType' | 'frames'> {
  if (!(error instanceof Error)) return { errorType: typeof error, frames: [] };
  const lines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
  return {
    errorType: /^\w{1,120}$/.test(error.name) ? error.name : 'Error',
    frames: lines.flatMap(frameOf).slice(0, CRASH_FRAMES),
  };
}
