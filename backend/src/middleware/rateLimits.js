import { rateLimit } from 'express-rate-limit';
import { MINUTE } from '../platform/clock.js';
import { tooManyRequests } from '../platform/errors.js';

/** At most `limit` requests a minute from one address, counted in each process. */
export const limitAddress = (limit, options) =>
  rateLimit({
    windowMs: MINUTE,
    limit,
    legacyHeaders: false,
    validate: false,
    handler: (request, response, next) =>
      next(tooManyRequests(request.rateLimit.resetTime - Date.now())),
    ...options,
  });

/** The same for one signed-in account. */
export const limitAccount = (limit) =>
  limitAddress(limit, { keyGenerator: (request) => request.caller.userId });
