import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildOpenApiDocument, OPENAPI_FILE_URL } from './buildOpenApiDocument.js';

test('openapi.json matches the schemas (npm run generate:api at the root updates it)', () => {
  expect(readFileSync(OPENAPI_FILE_URL, 'utf8')).toBe(buildOpenApiDocument());
});
