import path from 'node:path';
import { middleware as createOpenApiMiddleware } from 'express-openapi-validator';
import { InvalidFieldError } from '#src/errors.js';
import { STRING_FORMATS } from './formats.js';

const OPENAPI_PATH = path.join(import.meta.dirname, '../../openapi.yaml');

/** Enforces the OpenAPI file: its paths, which of them are public, and their schemas. */
export function createRequestValidator({ validateResponses }) {
  return createOpenApiMiddleware({
    apiSpec: OPENAPI_PATH,
    formats: STRING_FORMATS,
    fileUploader: false,
    validateResponses,
    validateSecurity: { handlers: { bearerToken: (req) => req.user !== undefined } },
  });
}

/** Refuses text that PostgreSQL cannot store: a NUL byte or a lone surrogate. */
export function rejectInvalidText(req, _res, next) {
  // An explicit stack, because a body can nest deeper than the call stack.
  const pendingFields = [...Object.entries(req.query), ...Object.entries(req.body ?? {})];
  while (pendingFields.length > 0) {
    const [field, value] = pendingFields.pop();
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw new InvalidFieldError(field, 'characters');
    }
    if (typeof value === 'object' && value !== null) {
      Object.keys(value).forEach((key) => pendingFields.push([`${field}.${key}`, value[key]]));
    }
  }
  next();
}
