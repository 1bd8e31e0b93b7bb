import { createHmac, randomBytes } from 'node:crypto';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { sendError } from './errors.js';

const WINDOW_MS = 60 * 60 * 1000;

/** Counts requests in memory under a keyed hash, so that no client address outlives its request. */
export function createRateLimiter(maxRequestCount: number): RequestHandler {
  const hashKey = randomBytes(32);
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: maxRequestCount,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: request =>
      createHmac('sha256', hashKey)
        .update(ipKeyGenerator(request.ip ?? ''))
        .digest('base64'),
    handler: (_request, response) =>
      sendError(response, { code: 'rate_limited', message: `More than ${maxRequestCount} requests an hour` }),
  });
}
