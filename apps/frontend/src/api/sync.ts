import { syncReply, type SyncReply, type SyncRequest } from '@desktide/shared/schemas/sync';
import { Failure } from '../platform/failure';
import type { Api } from './client';

/** Nobody waits for a sync, and a full page must get through on a slow connection too. */
const TIMEOUT_MS = 60_000;

export async function postSync(api: Api, request: SyncRequest, signal: AbortSignal): Promise<SyncReply> {
  const answer = await api({ method: 'POST', url: '/sync', data: request, timeout: TIMEOUT_MS, signal });
  // A hotel's Wi-Fi answers 200 too, with its own page.
  const reply = syncReply.safeParse(answer);
  if (!reply.success) throw new Failure('server_error');
  return reply.data;
}
