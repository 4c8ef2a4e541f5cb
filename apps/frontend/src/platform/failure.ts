import type { FileRefusal } from '@desktide/shared/rules/documentFile';
import type { ErrorCode } from '@desktide/shared/schemas/errors';
import type { Refusal } from '@desktide/shared/schemas/records';

type BillingFailureCode = 'purchase_failed' | 'purchase_unconfirmed' | 'store_unreachable';

export type FailureCode =
  | ErrorCode
  | Refusal
  | FileRefusal
  | BillingFailureCode
  | 'offline'
  | 'storage'
  | 'download_failed'
  | 'download_missing'
  | 'playback_failed'
  | 'journal_in_use'
  | 'journal_too_new'
  | 'unknown';

/** Something that went wrong in a way the user can be told about: each code has its translated text. */
export class Failure extends Error {
  override name = 'Failure';

  constructor(
    readonly code: FailureCode,
    /** Seconds to wait before trying again. */
    readonly retryAfter?: number,
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'unknown';
}
