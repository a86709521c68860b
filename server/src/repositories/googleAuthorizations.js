/** Creates the repository of OAuth authorizations in progress, of which a user has at most one. */
export function createGoogleAuthorizationRepository(query) {
  return {
    async upsertAuthorization(userId, { state_hash, code_verifier, expires_at }) {
      await query(
        `INSERT INTO google_authorizations (user_id, state_hash, code_verifier, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id) DO UPDATE SET state_hash = $2, code_verifier = $3, expires_at = $4`,
        [userId, state_hash, code_verifier, expires_at],
      );
    },

    /** Deletes the user's unexpired authorization with this state, and returns its verifier. */
    async consumeCodeVerifier(userId, stateHash, now) {
      const [authorization] = await query(
        `DELETE FROM google_authorizations WHERE user_id = $1 AND state_hash = $2 AND expires_at > $3
         RETURNING code_verifier`,
        [userId, stateHash, now],
      );
      return authorization?.code_verifier;
    },
  };
}
