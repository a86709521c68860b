import { randomBytes, randomUUID } from 'node:crypto';
import { CalendarAccessError } from '#src/adapters/googleCalendar/calendarAccessError.js';
import { hasPremium } from '#src/domain/premium.js';
import { ApiError } from '#src/errors.js';
import { hashText } from '#src/hashing.js';
import { enqueueCalendarSync, isSyncEnabled } from './calendarSync.js';
import { addSeconds, getToday } from './dates.js';
import { prepareUpdate } from './records.js';
import { runUserWrite } from './userWrite.js';

export const REVOKE_TOKEN_TASK = 'revoke_google_token';

const STATE_BYTES = 32;
const AUTHORIZATION_LIFETIME_SECONDS = 30 * 60;

// The job outlives a deleted account, so neither its key nor its payload holds the user's id.
const getRevokeJobKey = (userId) => `${REVOKE_TOKEN_TASK}:${hashText(userId)}`;

function assertCanConnect(dependencies, user) {
  if (!dependencies.calendarSync) throw new ApiError('feature_unavailable');
  if (!hasPremium(user, getToday(dependencies, user))) throw new ApiError('premium_required');
}

async function setSyncSetting({ repositories, user, now }, isEnabled) {
  const storedRecord = await repositories.settings.getSettings(user.id);
  const settings = prepareUpdate({ content: { gcal_enabled: isEnabled }, storedRecord, now });
  if (settings) await repositories.settings.updateSettings(user.id, settings);
}

async function exchangeCode({ repositories, calendarSync, clock }, userId, { code, state }) {
  const codeVerifier = await repositories.googleAuthorizations.consumeCodeVerifier(
    userId,
    hashText(state),
    clock.getNow().toISOString(),
  );
  if (!codeVerifier) throw new ApiError('invalid_authorization');
  try {
    return await calendarSync.exchangeCode({ code, codeVerifier });
  } catch (error) {
    throw error instanceof CalendarAccessError ? new ApiError('invalid_authorization') : error;
  }
}

/** Returns the `{ status }` of the user's Google Calendar sync. */
export async function getConnection(dependencies, user) {
  const { repositories, calendarSync } = dependencies;
  if (!calendarSync) return { status: 'unavailable' };
  const connection = await repositories.googleConnections.findConnection(user.id);
  if (!connection) return { status: 'disconnected' };
  const settings = await repositories.settings.getSettings(user.id);
  const isEnabled = isSyncEnabled(user, settings, getToday(dependencies, user));
  return { status: isEnabled ? connection.status : 'paused' };
}

/** Starts an authorization, and returns `{ authorization_url, client_id, state }`. */
export async function createAuthorization(dependencies, user) {
  assertCanConnect(dependencies, user);
  const state = randomBytes(STATE_BYTES).toString('base64url');
  const { url, codeVerifier } = await dependencies.calendarSync.createAuthorization(state);

  await runUserWrite(dependencies, user.id, ({ repositories, now }) =>
    repositories.googleAuthorizations.upsertAuthorization(user.id, {
      state_hash: hashText(state),
      code_verifier: codeVerifier,
      expires_at: addSeconds(now, AUTHORIZATION_LIFETIME_SECONDS),
    }),
  );
  return { authorization_url: url, client_id: dependencies.calendarSync.clientId, state };
}

/** Completes the user's authorization, queues the first sync, and returns `{ status }`. */
export async function connectCalendar(dependencies, user, authorization) {
  assertCanConnect(dependencies, user);
  const refreshToken = await exchangeCode(dependencies, user.id, authorization);
  const connection = {
    encrypted_refresh_token: await dependencies.tokenCipher.encryptToken(refreshToken),
    status: 'syncing',
    sync_request_id: randomUUID(),
  };

  await runUserWrite(dependencies, user.id, async (context) => {
    // Google revokes an account's whole grant, so a late revocation would end this connection too.
    await context.repositories.jobs.deleteJobs(getRevokeJobKey(user.id));
    await context.repositories.googleConnections.upsertConnection(user.id, connection);
    await setSyncSetting(context, true);
    await enqueueCalendarSync(context.repositories, user.id);
  });
  return { status: connection.status };
}

/** Within `runUserWrite`, deletes the user's connection, if any, and queues its revocation. */
export async function revokeConnection({ repositories, user }) {
  const connection = await repositories.googleConnections.findConnection(user.id);
  if (!connection) return;
  await repositories.googleConnections.deleteConnection(user.id);
  await repositories.jobs.enqueueJob({
    task: REVOKE_TOKEN_TASK,
    key: getRevokeJobKey(user.id),
    payload: { encryptedToken: connection.encrypted_refresh_token },
  });
}

/** Stops sync and returns `{ status }`. The calendar and its events stay, for a later connection. */
export async function disconnectCalendar(dependencies, user) {
  await runUserWrite(dependencies, user.id, async (context) => {
    await revokeConnection(context);
    await setSyncSetting(context, false);
  });
  return getConnection(dependencies, user);
}

/** Revokes the refresh token of a deleted connection. */
export async function revokeToken({ calendarSync, tokenCipher }, encryptedToken) {
  if (!calendarSync) throw new Error('Cannot revoke a token: GOOGLE_CLIENT_ID is not set.');
  await calendarSync.revokeToken(await tokenCipher.decryptToken(encryptedToken));
}
