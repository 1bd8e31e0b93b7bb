import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument, OPENAPI_FILE_URL } from './buildOpenApiDocument.js';

writeFileSync(OPENAPI_FILE_URL, buildOpenApiDocument());
