import { ExternalServiceError } from '../externalServiceError.js';
import { describeGoogleFailure } from '../googleApi.js';
import { CalendarAccessError } from './calendarAccessError.js';

const ACCESS_DENIED_REASONS = ['invalid_grant', 'admin_policy_enforced', 'insufficientPermissions'];

/**
 * Awaits a Google client's request and returns the result. The client's own error carries tokens,
 * so it is replaced with a `CalendarAccessError` or an `ExternalServiceError`.
 */
export async function translateErrors(pendingRequest) {
  try {
    return await pendingRequest;
  } catch (clientError) {
    const failure = describeGoogleFailure(clientError);
    if (ACCESS_DENIED_REASONS.includes(failure.reason)) {
      throw new CalendarAccessError(failure.reason);
    }
    throw new ExternalServiceError('Google Calendar', failure);
  }
}

/** Returns true when the request succeeds, and false when `isExpectedFailure` accepts its error. */
export async function tryRequest(pendingRequest, isExpectedFailure) {
  try {
    await translateErrors(pendingRequest);
    return true;
  } catch (error) {
    if (isExpectedFailure(error)) return false;
    throw error;
  }
}
