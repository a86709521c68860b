import { ApiError } from '#src/errors.js';
import { getTranslator } from '#src/i18n.js';
import { convertLibraryError } from './libraryErrors.js';

/** Returns the user's word for the last name in a field path, or else the name itself. */
function getFieldLabel(field, t) {
  const name = field.split('.').findLast((segment) => !/^\d+$/.test(segment)) ?? field;
  const labels = t('fields', { returnObjects: true });
  return Object.hasOwn(labels, name) ? labels[name] : name;
}

function createErrorBody({ code, messageKey, explanationKey, details, values }, t) {
  const label = details?.field && getFieldLabel(details.field, t);
  const options = { ...details, ...values, label };
  return {
    code,
    message: t(messageKey, options),
    details: explanationKey ? { ...details, explanation: t(explanationKey, options) } : details,
  };
}

/** Answers every error as `{code, message, details}` in the request's language. */
export function handleError(error, req, res, _next) {
  const apiError = error instanceof ApiError ? error : convertLibraryError(error);
  // The request logger reports `res.err`. A 4xx stays out of it: its cause can quote the request.
  if (apiError.status >= 500) res.err = apiError.cause ?? apiError;
  res
    .status(apiError.status)
    .set(apiError.headers)
    .json(createErrorBody(apiError, getTranslator(req.locale)));
}
