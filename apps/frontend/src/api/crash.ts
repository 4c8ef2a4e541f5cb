import type { CrashReport } from '@desktide/shared/schemas/crash';
import type { Api } from './client';

/** A phone that has crashed waits for this request before it closes the app. */
const TIMEOUT_MS = 3000;

export function postCrash(api: Api, data: CrashReport): Promise<void> {
  return api({ method: 'POST', url: '/crash', data, timeout: TIMEOUT_MS });
}
