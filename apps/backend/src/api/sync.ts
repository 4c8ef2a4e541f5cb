import { BATCH_BYTES } from '@desktide/shared/schemas/limits';
import { syncRequest } from '@desktide/shared/schemas/sync';
import { Router } from 'express';
import pLimit from 'p-limit';
import type { Context } from '../core/context';
import { sync } from '../services/sync/sync';
import { bodyOf, receiveBody } from './body';
import { accountOf, signedIn } from './guards';

/** A full batch of bodies, with room for their ids and stamps. */
const MOST_BYTES = 1.25 * BATCH_BYTES;

/** Rounds beyond these wait their turn, which bounds memory and leaves database connections for other routes. */
const ROUNDS_AT_ONCE = 4;

export function syncRoutes(context: Context): Router {
  const inTurn = pLimit(ROUNDS_AT_ONCE);
  return Router().post('/sync', signedIn(context), receiveBody(MOST_BYTES), (request, response) =>
    inTurn(async () => {
      // A device that gave up waiting will send the same again.
      if (response.destroyed) return;
      response.json(await sync(context, accountOf(response), bodyOf(request, syncRequest)));
    }),
  );
}
