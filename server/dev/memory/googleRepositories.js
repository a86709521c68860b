import { createTable, omitUserId } from './table.js';

/** Creates the in-memory counterpart of the Google authorization repository. */
export function createGoogleAuthorizationRepository(tables) {
  const table = createTable(tables, 'google_authorizations');
  return {
    upsertAuthorization: async (userId, authorization) =>
      table.upsertRow({ user_id: userId }, authorization),
    async consumeCodeVerifier(userId, stateHash, now) {
      const authorization = table.findRow({ user_id: userId, state_hash: stateHash });
      if (!authorization || authorization.expires_at <= now) return undefined;
      table.deleteRows({ user_id: userId });
      return authorization.code_verifier;
    },
  };
}

/** Creates the in-memory counterpart of the Google connection repository. */
export function createGoogleConnectionRepository(tables) {
  const table = createTable(tables, 'google_connections');
  return {
    findConnection: async (userId) => omitUserId(table.findRow({ user_id: userId })),
    upsertConnection: async (userId, connection) =>
      table.upsertRow({ user_id: userId }, connection),
    async recordSyncRequest(userId, syncRequestId) {
      const connection = table.findRow({ user_id: userId });
      if (!connection || connection.status === 'reconnect_required') return false;
      const status = connection.status === 'failed' ? 'failed' : 'syncing';
      table.updateRows({ user_id: userId }, { sync_request_id: syncRequestId, status });
      return true;
    },
    async recordSyncResult(userId, syncRequestId, status) {
      table.updateRows({ user_id: userId, sync_request_id: syncRequestId }, { status });
    },
    listUnsyncedUserIds: async () =>
      table.listRows((row) => ['syncing', 'failed'].includes(row.status)).map((row) => row.user_id),
    deleteConnection: async (userId) => table.deleteRows({ user_id: userId }),
  };
}

/** Creates the in-memory counterpart of the Google event repository. */
export function createGoogleEventRepository(tables) {
  const table = createTable(tables, 'google_events');
  return {
    listLinks: async (userId) => table.listRows({ user_id: userId }).map(omitUserId),
    upsertLink: async (userId, link) =>
      table.upsertRow({ user_id: userId, entry_id: link.entry_id }, link),
    deleteLink: async (userId, entryId) => table.deleteRows({ user_id: userId, entry_id: entryId }),
    deleteUserLinks: async (userId) => table.deleteRows({ user_id: userId }),
  };
}
