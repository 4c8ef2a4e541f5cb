import { proofRequest } from '@desktide/shared/schemas/billing';
import { Router } from 'express';
import type { Context } from '../core/context';
import { applyProof, planOf } from '../services/premium';
import { bodyOf, receiveBody } from './body';
import { accountOf, signedIn } from './guards';

export function billingRoutes(context: Context): Router {
  return Router().post('/billing/proof', signedIn(context), receiveBody(), async (request, response) => {
    const { proof } = bodyOf(request, proofRequest);
    const account = accountOf(response);
    response.json(proof === null ? planOf(account) : await applyProof(context, account, proof));
  });
}
