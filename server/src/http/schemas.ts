import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const MAX_BODY_BYTES = 512 * 1024;
const MAX_MESSAGE_GRAPHEMES = 2000;

export const feedbackRequestSchema = z
  .object(
    {
      id: z.uuid('must be a UUID').describe('Chosen by the client. Repeating it is harmless.'),
      message: z
        .string('must be a string')
        .refine(message => message.trim() !== '', 'must not be blank')
        .refine(
          message => countGraphemes(message.trim()) <= MAX_MESSAGE_GRAPHEMES,
          `must have at most ${MAX_MESSAGE_GRAPHEMES} characters`,
        )
        .describe(`1 to ${MAX_MESSAGE_GRAPHEMES} grapheme clusters, not counting white space at either end.`),
      includeLogs: z.boolean('must be a boolean'),
      logs: z.string('must be a string').optional().describe('Discarded unless includeLogs is true.'),
    },
    'must be a JSON object sent as application/json',
  )
  .meta({ id: 'FeedbackRequest' });

export const feedbackReceiptSchema = z.object({ id: z.uuid() }).meta({ id: 'FeedbackReceipt' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const errorSchema = z
  .object({
    code: z.enum([
      'invalid_body',
      'not_found',
      'body_too_large',
      'rate_limited',
      'internal_error',
      'database_unavailable',
    ]),
    message: z.string(),
    field: z.string().optional().describe('With invalid_body: the first invalid field, or "body".'),
  })
  .meta({ id: 'Error' });

export type ErrorBody = z.infer<typeof errorSchema>;
