import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { getErrorCode } from '../getErrorCode.js';
import { MAX_BODY_BYTES, type ErrorBody } from './schemas.js';

const STATUS_BY_CODE: Record<ErrorBody['code'], number> = {
  invalid_body: 400,
  not_found: 404,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

export class DatabaseUnavailableError extends Error {}

export function throwDatabaseUnavailable(cause: unknown): never {
  throw new DatabaseUnavailableError('The database is unavailable; retry later', { cause });
}

export function sendError(response: Response, body: ErrorBody): void {
  response.status(STATUS_BY_CODE[body.code]).json(body);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters. Only the body parser sets `status`.
  return (error: Error & { status?: number }, _request, response, _next) => {
    if (error.status === 413) {
      sendError(response, { code: 'body_too_large', message: `body exceeds ${MAX_BODY_BYTES} bytes` });
    } else if (error.status && error.status < 500) {
      sendError(response, { code: 'invalid_body', field: 'body', message: 'body must be UTF-8 JSON' });
    } else if (error instanceof DatabaseUnavailableError) {
      logger.error({ errorCode: getErrorCode(error) }, 'database unavailable');
      sendError(response, { code: 'database_unavailable', message: error.message });
    } else {
      logger.error({ errorCode: getErrorCode(error) }, 'request failed');
      sendError(response, { code: 'internal_error', message: 'The request failed; retry later' });
    }
  };
}
