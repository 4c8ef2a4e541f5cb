import type { AiModel } from './ai';
import type { Apple } from './apple';
import type { Database } from './database';
import type { Logger } from './log';
import type { Mailer } from './mail';
import type { PurchaseCheck } from './purchases';

/** All that the services take from outside. An entry point hands it in; what it leaves out is unavailable. */
export interface Context {
  db: Database;
  log: Logger;
  mailer: Mailer;
  /** The key of every HMAC. */
  secret: string;
  /** Milliseconds since 1970. */
  now: () => number;
  makeCode: (email: string) => string;
  /** How often one IP address may call each route that needs no session, in an hour. */
  ipLimit: number;
  /** The directory that holds the library's `catalogue.json` and media files. */
  contentDirectory: string;
  apple?: Apple;
  ai?: AiModel;
  purchases?: PurchaseCheck;
}
