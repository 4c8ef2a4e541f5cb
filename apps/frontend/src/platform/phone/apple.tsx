import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AppleSignIn } from '../apple';
import { Failure } from '../failure';

export const appleSignIn: AppleSignIn = {
  Button: ({ dark, height, ...props }) => (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle[dark ? 'WHITE' : 'BLACK']}
      style={{ height }}
      {...props}
    />
  ),

  async ask() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await Apple.signInAsync({
        requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      // signInAsync rejects when either is missing.
      return { identityToken: identityToken!, authorizationCode: authorizationCode!, nonce };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw new Failure('apple_refused');
    }
  },
};
