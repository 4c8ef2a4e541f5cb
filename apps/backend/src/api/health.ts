import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from '../core/context';

export function healthRoutes({ db }: Context): Router {
  return Router().get('/health', async (_request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
}
