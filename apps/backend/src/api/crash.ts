import { crashReport } from '@desktide/shared/schemas/crash';
import { Router } from 'express';
import type { Context } from '../core/context';
import { bodyOf, receiveBody } from './body';
import { limitedByIp } from './guards';

export function crashRoutes(context: Context): Router {
  return Router().post(
    '/crash',
    limitedByIp(context, 'crash reports'),
    receiveBody(),
    (request, response) => {
      context.log.warn({ crash: bodyOf(request, crashReport) }, 'app crashed');
      response.sendStatus(204);
    },
  );
}
