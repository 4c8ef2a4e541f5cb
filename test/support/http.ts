import type { Mail } from '@desktide/backend/core/mail';
import type { Language } from '@desktide/shared/content/languages';
import type { SignInReply } from '@desktide/shared/schemas/auth';
import type { SyncReply } from '@desktide/shared/schemas/sync';
import { codeIn } from '../../dev/server/inbox';
import { localProof } from '../../dev/server/localPurchases';

export interface Reply {
  status: number;
  headers: Headers;
  body: any;
  /** The code of an error. */
  code?: string;
}

/** Calls the API as the holder of a token, or as a stranger. A string is sent as it is. */
export function apiClient(url: string, token?: string) {
  async function call(method: string, path: string, sent?: unknown): Promise<Reply> {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: typeof sent === 'string' ? sent : JSON.stringify(sent),
    });
    const { status, headers } = response;
    const body: any = await (headers.get('content-type')?.includes('json')
      ? response.json()
      : response.text());
    return { status, headers, body, code: body.error?.code };
  }

  /** Posts, and throws unless the server agrees. */
  async function send<T>(path: string, sent: unknown): Promise<T> {
    const { status, code, body } = await call('POST', path, sent);
    if (status >= 400) throw new Error(`${path} answered ${status} ${code}`);
    return body;
  }

  return {
    send,
    get: (path: string) => call('GET', path),
    post: (path: string, sent?: unknown) => call('POST', path, sent),
    delete: (path: string) => call('DELETE', path),
    /** Makes the user Premium on the server, as a purchase would. */
    buyPremium: (expiresAt = Date.UTC(2100, 0)) =>
      send('/billing/proof', {
        proof: localProof({ purchaseId: crypto.randomUUID(), productId: 'yearly', expiresAt }),
      }),
    sync: (records: unknown[] = [], cursor: string | null = null) =>
      send<SyncReply>('/sync', { cursor, records }),
  };
}

/** Signs people in to the server at `url`, whose mail arrives in `mails`. */
export function signInHelpers(url: string, mails: Mail[]) {
  const api = apiClient(url);

  /** The last code mailed to an address. It is there as soon as the request for it has been answered. */
  function codeFor(email: string): string {
    const mail = mails.filter(({ to }) => to === email).at(-1);
    if (!mail) throw new Error(`No mail for ${email}`);
    return codeIn(mail)!;
  }

  async function signIn(email = `${crypto.randomUUID()}@example.com`, language: Language = 'en') {
    await api.send('/auth/email/request', { email, language });
    const reply = await api.send<SignInReply>('/auth/email/verify', { email, code: codeFor(email) });
    return { ...reply, email, ...apiClient(url, reply.token) };
  }

  return { api, codeFor, signIn };
}
