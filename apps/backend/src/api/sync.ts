import { BATCH_BYTES } from '@desktide/shared/schemas/limits';
import { syncRequest } from '@desktide/shared/schemas/sync';
import { Router } from 'express';
import type { Context } from '../core/context';
import { sync } from '../services/sync/sync';
import { bodyOf, json } from './body';
import { accountOf, signedIn } from './guards';

/** A full batch of bodies, with room for their ids and stamps. */
const MOST_BYTES = 1.25 * BATCH_BYTES;

export function syncRoutes(context: Context): Router {
  return Router().post('/sync', signedIn(context), json(MOST_BYTES), async (request, response) => {
    response.json(await sync(context, accountOf(response), bodyOf(request, syncRequest)));
  });
}
