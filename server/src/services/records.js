import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError, InvalidFieldError } from '#src/errors.js';

const RECORD_LIMITS = { entries: 20_000, notes: 20_000, grants: 1_000, devices: 20 };

function hasContent(record, content) {
  return Object.keys(content).every((field) => isDeepStrictEqual(record[field], content[field]));
}

function parseVersion(updatedAt) {
  return updatedAt === null ? 0 : Date.parse(updatedAt);
}

/** Returns those of `fields` that `input` has, which drops the unknown fields of a request. */
export function pickFields(input, fields) {
  return Object.fromEntries(
    fields.filter((field) => input[field] !== undefined).map((field) => [field, input[field]]),
  );
}

/** Returns a uuid in lower case, as PostgreSQL gives it back. */
export function normalizeId(id) {
  return id.toLowerCase();
}

/** Returns the id that the client chose for a new record, or else a random one. */
export function resolveNewId(input) {
  return normalizeId(input.id ?? randomUUID());
}

/**
 * Applies the POST convention. Returns the record to insert, or null when `storedRecord`, the one
 * that already has this id, shows that the request is a repeat.
 */
export function prepareInsert({ id, content, storedRecord, now }) {
  if (!storedRecord) return { id, ...content, updated_at: now.toISOString() };
  if (hasContent(storedRecord, content)) return null;
  throw new ApiError('id_conflict', { details: { date: content.date } });
}

/**
 * Applies the PUT convention. Returns the changed record, or null when `storedRecord` already has
 * this content. An undefined `expectedUpdatedAt` overwrites whatever is stored.
 */
export function prepareUpdate({ content, storedRecord, expectedUpdatedAt, now }) {
  if (!storedRecord) throw new ApiError('not_found');
  if (hasContent(storedRecord, content)) return null;

  const storedVersion = parseVersion(storedRecord.updated_at);
  if (expectedUpdatedAt !== undefined && parseVersion(expectedUpdatedAt) !== storedVersion) {
    throw new ApiError('stale_record');
  }
  // `updated_at` is the record's version, so it rises even when the clock has not.
  const updatedAt = new Date(Math.max(now.getTime(), storedVersion + 1));
  return { ...storedRecord, ...content, updated_at: updatedAt.toISOString() };
}

/** Refuses a write that would leave the account with more of `resource` than its limit. */
export function assertWithinLimit(resource, recordCount) {
  const limit = RECORD_LIMITS[resource];
  if (recordCount > limit) {
    throw new ApiError('limit_exceeded', { messageKey: `limits.${resource}`, details: { limit } });
  }
}

/** Throws the ApiError for the refusal of a domain check, if there is one. */
export function assertNoRefusal(refusal) {
  if (!refusal) return;
  const { code, reason, field, date, messageValues } = refusal;
  if (code === 'invalid_request') throw new InvalidFieldError(field, reason);
  throw new ApiError(code, {
    // A reason has a message of its own only where the code's general one would mislead.
    messageKey: [`refusals.${reason}`, `errors.${code}`],
    explanationKey: `explanations.${reason}`,
    details: { field, date },
    values: messageValues,
  });
}
