import { error as validatorErrors } from 'express-openapi-validator';
import { ExternalServiceError } from '#src/adapters/externalServiceError.js';
import { ApiError, InvalidFieldError } from '#src/errors.js';

const { BadRequest, MethodNotAllowed, NotFound, Unauthorized, UnsupportedMediaType } =
  validatorErrors;

const FIELD_PATH_PATTERN = /^\/(?:body|query|params)\/(.+)$/;
const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'minItems', 'maxItems'];

// The validator drops Ajv's `params`, so limits and allowed values are read from the message.
function convertSchemaError({ path, message, errorCode }) {
  const field = path.match(FIELD_PATH_PATTERN)?.[1].replaceAll('/', '.');
  if (!field) return new ApiError('invalid_request');

  const keyword = errorCode?.split('.')[0];
  if (LIMIT_KEYWORDS.includes(keyword)) {
    const limit = Number(message.match(/[\d.]+/)[0]);
    const isEmptyText = keyword === 'minLength' && limit === 1;
    return new InvalidFieldError(field, isEmptyText ? 'required' : keyword, { limit });
  }
  switch (keyword) {
    case 'required':
    case 'uniqueItems':
      return new InvalidFieldError(field, keyword);
    case 'enum':
      return new InvalidFieldError(field, 'enum', { allowedValues: message.split(': ')[1] });
    case 'format':
      return new InvalidFieldError(field, `format.${message.split('"')[1]}`);
    case 'type':
    case 'x-eov-type':
      return new InvalidFieldError(field, `type.${message.match(/must be (\w+)/)[1]}`);
    default:
      return new InvalidFieldError(field, 'invalid');
  }
}

/** Converts an error of the validator, the body parser or an adapter. Any other becomes a 500. */
export function convertLibraryError(error) {
  if (error instanceof BadRequest) return convertSchemaError(error.errors[0]);
  if (error instanceof Unauthorized) {
    return new ApiError('unauthorized', { headers: { 'WWW-Authenticate': 'Bearer' } });
  }
  if (error instanceof NotFound) {
    return new ApiError('not_found', { messageKey: 'errors.unknown_path' });
  }
  if (error instanceof MethodNotAllowed) {
    return new ApiError('method_not_allowed', { headers: error.headers });
  }
  if (error instanceof ExternalServiceError) {
    return new ApiError('service_unavailable', { cause: error });
  }
  if (error.type === 'entity.too.large') {
    return new ApiError('payload_too_large', {
      details: { limit: error.limit },
      values: { kilobytes: error.limit / 1024 },
    });
  }
  // The body parser sets `expose` on the errors that the client caused.
  if (error instanceof UnsupportedMediaType || error.expose) return new ApiError('invalid_request');
  return new ApiError('internal_error', { cause: error });
}
