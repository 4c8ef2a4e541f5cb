import { ERROR_CODES, type ErrorReply } from '@desktide/shared/schemas/errors';
import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod/v3';
import { Failure, type FailureCode } from '../platform/failure';
import type { Services } from '../platform/services';

const TIMEOUT_MS = 10_000;

/** Sends one request and gives its reply's body, or rejects with a `Failure`. */
export type Api = <Reply = void>(request: AxiosRequestConfig) => Promise<Reply>;

export interface Credentials {
  token: string;
  /** The server no longer takes the token. */
  onRefused(code: FailureCode): void;
}

export function createApi({ serverUrl }: Services, credentials?: Credentials): Api {
  let client: AxiosInstance | undefined;
  return async <Reply>(request: AxiosRequestConfig) => {
    // Made on first use, so that axios loads after Today has been drawn.
    client ??= create({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      headers: credentials && { Authorization: `Bearer ${credentials.token}` },
    });
    try {
      return (await client.request<Reply>(request)).data;
    } catch (error) {
      const failure = failureOf(error);
      if (failure.code === 'unauthorized' || failure.code === 'account_deleted') {
        credentials?.onRefused(failure.code);
      }
      throw failure;
    }
  };
}

/** Validates a response `body`, because a captive portal also answers 200, with its own page. */
export function parseReply<Reply>(schema: ZodType<Reply>, body: unknown): Reply {
  const result = schema.safeParse(body);
  if (!result.success) throw new Failure('server_error');
  return result.data;
}

/** An axios error holds the request's body and token, so it goes no further than here. */
function failureOf(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorReply> | null>(error)) return new Failure('unknown');
  if (!error.response) return new Failure('offline');
  const { status, data } = error.response;
  if (data?.error && ERROR_CODES.includes(data.error.code)) {
    return new Failure(data.error.code, data.error.retryAfter);
  }
  return new Failure(CODE_OF_STATUS[status] ?? 'server_error');
}

/** For answers that carry no code, such as a proxy's. */
const CODE_OF_STATUS: Partial<Record<number, FailureCode>> = {
  401: 'unauthorized',
  402: 'premium_required',
  403: 'premium_required',
  413: 'too_large',
  429: 'rate_limited',
};
