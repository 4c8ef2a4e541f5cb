import type { AppleRequest, CodeRequest, SignInReply, VerifyRequest } from '@desktide/shared/schemas/auth';
import type { Api } from './client';

export function requestCode(api: Api, data: CodeRequest): Promise<void> {
  return api({ method: 'POST', url: '/auth/email/request', data });
}

export function verifyCode(api: Api, data: VerifyRequest): Promise<SignInReply> {
  return api({ method: 'POST', url: '/auth/email/verify', data });
}

export function verifyApple(api: Api, data: AppleRequest): Promise<SignInReply> {
  return api({ method: 'POST', url: '/auth/apple', data });
}

export function endSession(api: Api): Promise<void> {
  return api({ method: 'POST', url: '/auth/sign-out' });
}

/** Only the server's own 204 counts: a Wi-Fi portal's 200 has deleted nothing. */
export function deleteAccount(api: Api): Promise<void> {
  return api({ method: 'DELETE', url: '/account', validateStatus: (status) => status === 204 });
}
