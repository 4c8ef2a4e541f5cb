import { TODAY } from '../../support/records';
import type { TestServer } from '../../support/server';
import { createTestAccount } from '../support/account';
import { createBackup } from '../support/backup';
import type { SyncDevice } from '../support/device';
import type { ForwardRequest } from '../support/proxy';

export const DEVICE_COUNT = 3;

/** One committed write. */
export interface Version {
  id: string;
  updatedAt: number;
  /** Text that is unique within a run, or null for a deletion. */
  marker: string | null;
  /** The marker of the version that this one was edited from. */
  parentMarker?: string | null;
  /** Null for a record pushed directly through the API. */
  device: SyncDevice | null;
}

export type SimulationState = Awaited<ReturnType<typeof createSimulationState>>;

export function extractMarker(value: unknown) {
  return /marker-\d+/.exec(JSON.stringify(value))?.[0] ?? null;
}

export async function createSimulationState(server: TestServer) {
  const account = await createTestAccount(server);
  let markerCount = 0;
  const state = {
    server,
    account,
    otherAccount: await createTestAccount(server),
    otherAccountRecords: new Map<string, object>(),
    devices: [] as SyncDevice[],
    nowMs: Date.parse(TODAY),
    clockSkewsMs: Array<number>(DEVICE_COUNT).fill(0),
    versions: [] as Version[],
    idsWithUnknownField: new Set<string>(),
    rejectedRecords: [] as { id: string; device: SyncDevice }[],
    delayedRequests: [] as ForwardRequest[],
    backup: await createBackup(server, account.id),
    createMarker: () => `marker-${markerCount++}`,
  };

  for (let index = 0; index < DEVICE_COUNT; index++) {
    state.devices.push(await account.openDevice({ now: () => state.nowMs + state.clockSkewsMs[index]! }));
  }
  return state;
}

/** An entry whose note ends in this suffix delays the commit of its push. */
export const SLOW_COMMIT_SUFFIX = ' slow commit';

export async function installSlowCommitTrigger({ db }: TestServer) {
  await db.$client.query(`
    create function delay_commit() returns trigger language plpgsql
    as 'begin perform pg_sleep(0.1); return null; end';
    create trigger delay_commit after insert on records for each row
    when (new.body ->> 'note' like '%${SLOW_COMMIT_SUFFIX}') execute function delay_commit()`);
}
