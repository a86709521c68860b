import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { RECORD_ID } from './fixtures.js';

export const OPENAPI_DOCUMENT = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

/** Every operation of the OpenAPI file, as `{ method, path, isPublic }` with `{id}` filled in. */
export const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([, operation]) => operation.operationId)
    .map(([method, operation]) => ({
      method,
      path: path.replace('{id}', RECORD_ID),
      isPublic: operation.security?.length === 0,
    })),
);
