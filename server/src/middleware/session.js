import { resolveSession } from '#src/services/sessions.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Sets `req.user` and `req.sessionId` for a valid bearer token, and applies the user's rate limit.
 * The request validator refuses a request without them unless the OpenAPI file makes it public.
 */
export function createSessionResolver(dependencies) {
  return async (req, _res, next) => {
    const token = req.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token && (await resolveSession(dependencies, token));
    if (session) {
      req.user = session.user;
      req.sessionId = session.id;
      await dependencies.rateLimiter.consumePoint('user', session.user.id);
    }
    next();
  };
}
