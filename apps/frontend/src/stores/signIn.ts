import { email as address, RESEND_SECONDS, type SignInReply } from '@desktide/shared/schemas/auth';
import { requestCode, verifyApple, verifyCode } from '../api/auth';
import { createApi } from '../api/client';
import { Failure } from '../platform/failure';
import type { Services } from '../platform/services';
import type { Appearance } from './appearance';
import type { Session } from './session';

export interface SentCode {
  email: string;
  /** When another may be asked for. */
  resendAt: number;
}

export interface SignIn {
  sendCode(typedEmail: string): Promise<SentCode>;
  withCode(email: string, code: string): Promise<void>;
  /** Does nothing when the user backs out of Apple's sheet. */
  withApple(): Promise<void>;
}

export function createSignIn(services: Services, appearance: Appearance, session: Session): SignIn {
  const api = createApi(services);
  const begin = ({ token, user }: SignInReply): Promise<void> =>
    session.begin({ token, userId: user.id, email: user.email, isNew: !user.onboarded });

  return {
    async sendCode(typedEmail) {
      const email = address.safeParse(typedEmail).data;
      if (!email) throw new Failure('invalid_email');
      const seconds = await requestCode(api, { email, language: appearance.state.getState().language }).then(
        () => RESEND_SECONDS,
        (failure: Failure) => {
          // A code went out within the last minute and is still good, so the user goes on to type it.
          if (failure.retryAfter && failure.retryAfter <= RESEND_SECONDS) return failure.retryAfter;
          throw failure;
        },
      );
      return { email, resendAt: services.now() + seconds * 1000 };
    },
    withCode: async (email, code) => begin(await verifyCode(api, { email, code })),
    async withApple() {
      const proof = await services.apple?.ask();
      if (proof)
        await begin(await verifyApple(api, { ...proof, language: appearance.state.getState().language }));
    },
  };
}
