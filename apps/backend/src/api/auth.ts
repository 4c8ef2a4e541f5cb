import { appleRequest, codeRequest, verifyRequest } from '@desktide/shared/schemas/auth';
import { Router } from 'express';
import type { Context } from '../core/context';
import { deleteAccount } from '../services/accounts';
import { signInWithApple } from '../services/appleSignIn';
import { sendCode, signInWithCode } from '../services/emailSignIn';
import { endSession } from '../services/sessions';
import { bodyOf, receiveBody } from './body';
import { accountOf, limitedByIp, signedIn, tokenOf } from './guards';

export function authRoutes(context: Context): Router {
  return Router()
    .post(
      '/auth/email/request',
      limitedByIp(context, 'code requests'),
      receiveBody(),
      async (request, response) => {
        await sendCode(context, bodyOf(request, codeRequest));
        response.sendStatus(204);
      },
    )
    .post(
      '/auth/email/verify',
      limitedByIp(context, 'code tries'),
      receiveBody(),
      async (request, response) => {
        response.json(await signInWithCode(context, bodyOf(request, verifyRequest)));
      },
    )
    .post('/auth/apple', limitedByIp(context, 'Apple sign-ins'), receiveBody(), async (request, response) => {
      response.json(await signInWithApple(context, bodyOf(request, appleRequest)));
    })
    .post('/auth/sign-out', async (request, response) => {
      await endSession(context, tokenOf(request));
      response.sendStatus(204);
    })
    .delete('/account', signedIn(context), async (_request, response) => {
      await deleteAccount(context, accountOf(response));
      response.sendStatus(204);
    });
}
