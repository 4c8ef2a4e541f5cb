import type { Request, RequestHandler, Response } from 'express';
import ipaddr from 'ipaddr.js';
import type { Context } from '../core/context';
import { HOUR } from '../core/durations';
import { ApiError } from '../core/errors';
import { keyedHash } from '../core/hash';
import type { Account } from '../models/users';
import { isPremium } from '../services/premium';
import { spend } from '../services/rateLimits';
import { authenticate } from '../services/sessions';

export function tokenOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
}

/** Lets only a signed-in user through. It goes first, so that a stranger's body is never read. */
export function signedIn(context: Context): RequestHandler {
  return async (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    response.locals.account = await authenticate(context, tokenOf(request));
    next();
  };
}

/** The account that `signedIn` let through. */
export function accountOf(response: Response): Account {
  return response.locals.account;
}

export function premiumOnly(context: Context): RequestHandler {
  return (_request, response, next) => {
    if (!isPremium(context, accountOf(response)))
      throw new ApiError('premium_required', 'This needs Premium.');
    next();
  };
}

/** One IPv6 subscriber holds a whole /64, so all of it counts as one address. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function limitedByIp(context: Context, name: string): RequestHandler {
  const limit = { name, most: context.ipLimit, period: HOUR };
  return async (request, _response, next) => {
    await spend(context, limit, keyedHash(context.secret, 'ip', networkOf(request.ip ?? '')));
    next();
  };
}
