const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  premium_required: 403,
  not_found: 404,
  method_not_allowed: 405,
  confirmation_required: 409,
  date_conflict: 409,
  email_taken: 409,
  id_conflict: 409,
  receipt_in_use: 409,
  stale_record: 409,
  payload_too_large: 413,
  date_before_rules: 422,
  effective_before_hire: 422,
  grant_months_not_rising: 422,
  hourly_cap_reached: 422,
  hours_exceed_day: 422,
  insufficient_balance: 422,
  invalid_authorization: 422,
  invalid_receipt: 422,
  invalid_reset_code: 422,
  limit_exceeded: 422,
  opening_balance_not_allowed: 422,
  rate_limited: 429,
  internal_error: 500,
  feature_unavailable: 503,
  service_unavailable: 503,
};

/** A refusal or failure that the error handler sends to the client, in the client's language. */
export class ApiError extends Error {
  /**
   * @param {keyof STATUS_BY_CODE} code
   * @param {object} [options]
   * @param {string} [options.messageKey] The translation key; `errors.<code>` by default.
   * @param {string} [options.explanationKey] The translation key of `details.explanation`.
   * @param {{field?: string, date?: string, limit?: number}} [options.details] Sent as they are.
   * @param {object} [options.values] Interpolated into both texts, together with `details`.
   * @param {object} [options.headers] Response headers.
   * @param {Error} [options.cause] Logged, and never sent.
   */
  constructor(code, { messageKey, explanationKey, details, values, headers, cause } = {}) {
    super(code, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.messageKey = messageKey ?? `errors.${code}`;
    this.explanationKey = explanationKey;
    this.details = details;
    this.values = values;
    this.headers = headers ?? {};
  }
}

/** A 400 that names the path of a field. `reason` is a translation key under `validation`. */
export class InvalidFieldError extends ApiError {
  constructor(field, reason, { limit, ...values } = {}) {
    super('invalid_request', {
      messageKey: `validation.${reason}`,
      details: { field, limit },
      values,
    });
  }
}

/** A start-up failure whose message tells the operator what to do. */
export class StartupError extends Error {}
