import { createStore, type StoreApi } from 'zustand/vanilla';
import { Failure, failureCode, type FailureCode } from '../platform/failure';
import type { Services } from '../platform/services';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60_000;

export interface Activity {
  running: boolean;
  /** Why the last run stopped short. */
  failure: FailureCode | null;
}

export interface Schedule {
  activity: StoreApi<Activity>;
  /** Resolves once a run that began after this call has ended, well or not. */
  run(): Promise<void>;
  /** Starts a run, unless the device is offline. */
  wake(): void;
}

/** The wait doubles each time, and is spread so that phones do not all return to a server at once. */
function waitAfter(error: unknown, failures: number): number {
  const asked = error instanceof Failure ? (error.retryAfter ?? 0) * 1000 : 0;
  return Math.max(asked, Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (1 - Math.random() / 2));
}

/** Runs `work` one at a time: when asked, on return to the app, on reconnect, and again after it fails. */
export function createSchedule(
  { online, inForeground }: Pick<Services, 'online' | 'inForeground'>,
  closing: AbortSignal,
  work: (failuresInARow: number) => Promise<void>,
): Schedule {
  const activity = createStore<Activity>(() => ({ running: false, failure: null }));
  let current: Promise<void> | null = null;
  let wanted = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<FailureCode | null> {
    clearTimeout(retry);
    try {
      await work(failures);
      failures = 0;
      return null;
    } catch (error) {
      if (!closing.aborted) retry = setTimeout(wakeIfInUse, waitAfter(error, failures++));
      return failureCode(error);
    }
  }

  async function runWhileWanted(): Promise<void> {
    activity.setState({ running: true });
    do {
      wanted = false;
      activity.setState({ failure: await attempt() });
    } while (wanted && !closing.aborted);
    current = null;
    activity.setState({ running: false });
  }

  function run(): Promise<void> {
    wanted = true;
    return (current ??= runWhileWanted());
  }

  function wake(): void {
    if (online.get()) void run();
  }

  function wakeIfInUse(): void {
    if (inForeground.get()) wake();
  }

  const stops = [online.subscribe(wake), inForeground.subscribe(wakeIfInUse), () => clearTimeout(retry)];
  closing.addEventListener('abort', () => stops.forEach((stop) => stop()));
  return { activity, run, wake };
}
