import cors from 'cors';
import express, { type Express } from 'express';
import { aiRoutes } from './api/ai';
import { authRoutes } from './api/auth';
import { billingRoutes } from './api/billing';
import { crashRoutes } from './api/crash';
import { answerFailure, notFound } from './api/failures';
import { healthRoutes } from './api/health';
import { legalRoutes } from './api/legal';
import { createLibraryRouter } from './api/library';
import { requestLog } from './api/requestLog';
import { syncRoutes } from './api/sync';
import { securityHeaders, webRoutes } from './api/web';
import type { Context } from './core/context';

export interface AppOptions extends Context {
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Where the web app lives, when this server does not serve it. */
  webOrigins?: string[];
  /** How many proxies stand in front, each adding to `X-Forwarded-For`. */
  proxies?: number;
  /** The address on the privacy and terms pages. */
  contact?: string;
}

export function createApp({ webRoot, webOrigins, proxies = 0, contact, ...context }: AppOptions): Express {
  const app = express().set('trust proxy', proxies).disable('etag');
  app.use(requestLog(context.log), securityHeaders());
  if (webOrigins) app.use(cors({ origin: webOrigins, maxAge: 600 }));

  app.use(syncRoutes(context));
  app.use(authRoutes(context));
  app.use(billingRoutes(context));
  app.use(aiRoutes(context));
  app.use(createLibraryRouter(context));
  app.use(crashRoutes(context));
  app.use(healthRoutes(context));
  app.use(legalRoutes(contact));
  if (webRoot) app.use(webRoutes(webRoot));

  return app.use(notFound).use(answerFailure(context.log));
}
