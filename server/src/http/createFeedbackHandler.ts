import type { RequestHandler } from 'express';
import { createFeedbackWriter } from '../database/createFeedbackWriter.js';
import type { Database } from '../database/openDatabase.js';
import { sendError, throwDatabaseUnavailable } from './errors.js';
import { feedbackRequestSchema } from './schemas.js';

const MAX_USER_AGENT_LENGTH = 256;

/** PostgreSQL's `text` holds neither NUL nor lone surrogates, so both become U+FFFD. */
function toStorableText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '\uFFFD');
}

export function createFeedbackHandler(database: Database): RequestHandler {
  const writeFeedback = createFeedbackWriter(database);

  return async (request, response) => {
    const result = feedbackRequestSchema.safeParse(request.body);
    if (!result.success) {
      const [issue] = result.error.issues;
      const field = issue?.path.join('.') || 'body';
      sendError(response, { code: 'invalid_body', field, message: `${field} ${issue?.message}` });
      return;
    }
    const { id, message, includeLogs, logs } = result.data;
    await writeFeedback({
      id,
      message: toStorableText(message),
      logs: includeLogs && logs ? toStorableText(logs) : null,
      userAgent: request.get('User-Agent')?.slice(0, MAX_USER_AGENT_LENGTH) ?? null,
    }).catch(throwDatabaseUnavailable);
    response.status(202).json({ id });
  };
}
