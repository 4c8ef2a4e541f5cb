import type { RequestHandler } from 'express';
import type { Logger } from '../core/log';

/** Logs the route's pattern and never the caller, address or body: the log must not tell who wrote when. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.once('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, ms },
        'request',
      );
    });
    next();
  };
}
