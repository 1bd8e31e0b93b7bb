import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import {
  errorSchema,
  feedbackReceiptSchema,
  feedbackRequestSchema,
  healthSchema,
  MAX_BODY_BYTES,
} from '../src/http/schemas.js';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export function buildOpenApiDocument(): string {
  const registry = new OpenAPIRegistry();
  const databaseUnavailable = describeJson('The database is unavailable.', errorSchema);
  registry.registerPath({
    method: 'post',
    path: '/feedback',
    operationId: 'sendFeedback',
    summary: 'Store feedback and email it to the owner',
    request: { body: { required: true, ...describeJson('The feedback.', feedbackRequestSchema) } },
    responses: {
      202: describeJson('The feedback is committed, now or by an earlier request.', feedbackReceiptSchema),
      400: describeJson('The body is invalid.', errorSchema),
      413: describeJson(`The body exceeds ${MAX_BODY_BYTES} bytes.`, errorSchema),
      429: describeJson('The client address exceeded the rate limit.', errorSchema),
      503: databaseUnavailable,
    },
  });
  registry.registerPath({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether the database responds',
    responses: { 200: describeJson('The database responds.', healthSchema), 503: databaseUnavailable },
  });
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Quietline feedback API', version: '1.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
