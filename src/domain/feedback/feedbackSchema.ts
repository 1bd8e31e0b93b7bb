import Joi from 'joi';
import { createTextSchema } from '../validation';

/** In graphemes, as the server counts. */
export const MAX_MESSAGE_LENGTH = 2000;

/**
 * A grapheme can hold any number of combining marks. This allows 2,000 of the longest emoji, and keeps a
 * message with a full log under the server's 512 KB even when JSON escapes every code unit to six bytes.
 */
export const MAX_MESSAGE_CODE_UNITS = 40_000;

export const feedbackSchema = Joi.object<{ message: string }>({
  message: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH, requiredMessage: 'Write a message first.' })
    .max(MAX_MESSAGE_CODE_UNITS)
    .messages({ 'string.max': 'That’s too long to send. Shorten it a little.' }),
});
