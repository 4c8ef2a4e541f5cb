import { afterAll, onTestFinished } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import type { AppOptions } from '../../src/app';

/** A server for all the tests of a file. */
export async function sharedServer(overrides?: Partial<AppOptions>) {
  const server = await startTestServer(overrides);
  afterAll(server.close);
  return server;
}

/** A server for one test. */
export async function ownServer(overrides?: Partial<AppOptions>) {
  const server = await startTestServer(overrides);
  onTestFinished(server.close);
  return server;
}
