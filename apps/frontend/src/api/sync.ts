import { syncReply, type SyncReply, type SyncRequest } from '@desktide/shared/schemas/sync';
import { parseReply, type Api } from './client';

/** Nobody waits for a sync, and a full page must get through on a slow connection too. */
const TIMEOUT_MS = 60_000;

export async function postSync(api: Api, request: SyncRequest, signal: AbortSignal): Promise<SyncReply> {
  const body = await api({ method: 'POST', url: '/sync', data: request, timeout: TIMEOUT_MS, signal });
  return parseReply(syncReply, body);
}
