import type { BrowserContext } from '@playwright/test';

/** Only `context.setOffline(true)` causes this one. */
const OFFLINE = /ERR_INTERNET_DISCONNECTED/;

/** Gathers console errors, uncaught errors and requests that leave `origin`. */
export function createProblemLog(origin: string) {
  const seen: string[] = [];
  const allowed = [OFFLINE];
  return {
    watch(context: BrowserContext) {
      context.on('console', (message) => {
        if (message.type() === 'error')
          seen.push(`Console error: ${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (thrown) => seen.push(`Page error: ${thrown.error().stack || thrown.error()}`));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== origin) seen.push(`Request to another origin: ${url}`);
      });
    },
    /** For what a test causes on purpose, such as `/status of 401/` or `/ERR_FAILED/`. */
    allow: (...patterns: RegExp[]) => void allowed.push(...patterns),
    unexpected: () => seen.filter((problem) => !allowed.some((pattern) => pattern.test(problem))),
  };
}
