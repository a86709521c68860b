import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '#src/errors.js';
import { hashText } from '#src/hashing.js';

const MINUTE_SECONDS = 60;
const ACCOUNT_WINDOW_SECONDS = 15 * MINUTE_SECONDS;
const RESET_MAILS_PER_WINDOW = 5;

function throwApiError(rejection, limiter) {
  if (!(rejection instanceof RateLimiterRes)) {
    throw new ApiError('service_unavailable', { cause: rejection });
  }
  const retrySeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new ApiError('rate_limited', {
    details: { limit: limiter.points },
    values: { count: Math.ceil(retrySeconds / MINUTE_SECONDS) },
    headers: { 'Retry-After': retrySeconds },
  });
}

/**
 * Creates the rate limiter. `createSharedLimiter(options)` builds the buckets that guard passwords
 * and mail, whose counts every API process must share. The `user` bucket only sheds load, so it is
 * counted per process and costs no query.
 */
export function createRateLimiter({ AUTH_RATE_LIMIT, API_RATE_LIMIT }, createSharedLimiter) {
  const createBucket = (keyPrefix, points, duration) =>
    createSharedLimiter({ keyPrefix, points, duration });
  const limiters = {
    address: createBucket('address', AUTH_RATE_LIMIT, MINUTE_SECONDS),
    signIn: createBucket('sign_in', AUTH_RATE_LIMIT, ACCOUNT_WINDOW_SECONDS),
    resetMail: createBucket('reset_mail', RESET_MAILS_PER_WINDOW, ACCOUNT_WINDOW_SECONDS),
    user: new RateLimiterMemory({ points: API_RATE_LIMIT, duration: MINUTE_SECONDS }),
  };

  return {
    /** Counts one request of `key` in a bucket, and throws `rate_limited` past its limit. */
    async consumePoint(bucket, key) {
      const limiter = limiters[bucket];
      await limiter.consume(hashText(key)).catch((rejection) => throwApiError(rejection, limiter));
    },

    /** Removes the count of `key` from a bucket. */
    async deleteKey(bucket, key) {
      await limiters[bucket].delete(hashText(key)).catch(throwApiError);
    },
  };
}

/** Creates the rate limiter with its shared buckets in the `rate_limits` table. */
export function createPostgresRateLimiter(config, pool) {
  const storeOptions = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  };
  return createRateLimiter(
    config,
    (options) => new RateLimiterPostgres({ ...options, ...storeOptions }),
  );
}
