import cors from 'cors';
import express, { type Express } from 'express';
import { aiRoutes } from './api/ai';
import { authRoutes } from './api/auth';
import { billingRoutes } from './api/billing';
import { crashRoutes } from './api/crash';
import { answerFailure, notFound } from './api/failures';
import { healthRoutes } from './api/health';
import { requestLog } from './api/requestLog';
import { syncRoutes } from './api/sync';
import { securityHeaders, webRoutes } from './api/web';
import type { Context } from './core/context';

export interface AppOptions extends Context {
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Where the web app lives, when this server does not serve it. */
  webOrigin?: string | RegExp;
  /** How many proxies stand in front, each adding to `X-Forwarded-For`. */
  proxies?: number;
}

export function createApp({ webRoot, webOrigin, proxies = 0, ...context }: AppOptions): Express {
  const app = express().set('trust proxy', proxies).disable('etag');
  app.use(requestLog(context.log), securityHeaders());
  if (webOrigin) app.use(cors({ origin: webOrigin, maxAge: 600 }));

  app.use(syncRoutes(context));
  app.use(authRoutes(context));
  app.use(billingRoutes(context));
  app.use(aiRoutes(context));
  app.use(crashRoutes(context));
  app.use(healthRoutes(context));
  if (webRoot) app.use(webRoutes(webRoot));

  return app.use(notFound).use(answerFailure(context.log));
}
