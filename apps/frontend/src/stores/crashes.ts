import { describeCrash } from '@desktide/shared/rules/crashes';
import { createApi } from '../api/client';
import { postCrash } from '../api/crash';
import type { Services } from '../platform/services';

const MOST_A_LAUNCH = 5;

/** Never rejects: a report that cannot be sent is dropped. */
export type CrashReporter = (error: unknown) => Promise<void>;

/** Reports go without the session token, so that none is tied to an account. */
export function createCrashReporter(services: Services): CrashReporter {
  const reported = new Set<string>();
  return async (error) => {
    const report = { ...describeCrash(error), ...services.build };
    const key = JSON.stringify(report);
    if (reported.has(key) || reported.size >= MOST_A_LAUNCH) return;
    reported.add(key);
    await postCrash(createApi(services), report).catch(() => {});
  };
}
