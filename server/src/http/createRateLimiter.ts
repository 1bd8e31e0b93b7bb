import { hash, randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { sendError } from './errors.js';

const WINDOW_SECONDS = 60 * 60;
const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/;

/** Counts requests in memory under a salted hash, so that no client address outlives its request. */
export function createRateLimiter(maxRequestCount: number): RequestHandler {
  const salt = randomUUID();
  return rateLimit({
    windowMs: WINDOW_SECONDS * 1000,
    limit: maxRequestCount,
    standardHeaders: false,
    legacyHeaders: false,
    keyGenerator({ ip = '' }) {
      // ipKeyGenerator groups IPv6 addresses by subnet. Without the prefix, IPv4 skips its costly parser.
      return hash('sha256', salt + ipKeyGenerator(ip.replace(IPV4_MAPPED_PREFIX, '')));
    },
    handler(_request, response) {
      response.set('Retry-After', String(WINDOW_SECONDS));
      sendError(response, { code: 'rate_limited', message: `More than ${maxRequestCount} requests an hour` });
    },
  });
}
