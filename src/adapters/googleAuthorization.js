import { AuthRequest } from 'expo-auth-session';

const REDIRECT_URI = 'nokori://google-calendar';

/** Google's consent page, in the system's authentication browser. */
export const googleAuthorization = {
  /**
   * @param {{ authorization_url: string, client_id: string, state: string }} authorization
   *   The response of `POST /google-calendar/authorizations`.
   * @returns {Promise<{ status: 'authorized', code: string, state: string }
   *   | { status: 'cancelled' | 'failed' }>}
   */
  async requestAuthorization({ authorization_url: url, client_id: clientId, state }) {
    // The server holds the PKCE verifier, and `url` already carries its challenge.
    const request = new AuthRequest({ clientId, redirectUri: REDIRECT_URI, state, usePKCE: false });
    const result = await request.promptAsync({ authorizationEndpoint: url }, { url });

    if (result.type === 'success') return { status: 'authorized', code: result.params.code, state };
    const hasFailed = result.type === 'error' && result.params.error !== 'access_denied';
    return { status: hasFailed ? 'failed' : 'cancelled' };
  },
};
