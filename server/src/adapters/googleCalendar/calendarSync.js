import { CodeChallengeMethod, OAuth2Client } from 'google-auth-library';
import { getTransporterOptions } from '../googleApi.js';
import { CalendarAccessError } from './calendarAccessError.js';
import { createCalendarClient } from './calendarClient.js';
import { translateErrors, tryRequest } from './requests.js';

// Covers the calendars that this OAuth client creates, and none of the user's own.
const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.app.created';

/**
 * Creates the `CalendarSync` for a Google OAuth client of type "Web application". Its methods
 * reject with `CalendarAccessError` (final) or `ExternalServiceError` (worth a retry).
 */
export function createCalendarSync({
  clientId,
  clientSecret,
  redirectUri,
  authorizationUrl,
  oauthBaseUrl,
  calendarBaseUrl,
  ...httpOptions
}) {
  function createOAuthClient(credentials) {
    return new OAuth2Client({
      clientId,
      clientSecret,
      redirectUri,
      credentials,
      endpoints: {
        oauth2AuthBaseUrl: authorizationUrl,
        oauth2TokenUrl: `${oauthBaseUrl}/token`,
        oauth2RevokeUrl: `${oauthBaseUrl}/revoke`,
      },
      transporterOptions: getTransporterOptions(httpOptions),
    });
  }

  const anonymousClient = createOAuthClient();

  return {
    clientId,

    /** Returns the URL of the consent page, and the PKCE verifier that `exchangeCode` needs. */
    async createAuthorization(state) {
      const { codeVerifier, codeChallenge } = await anonymousClient.generateCodeVerifierAsync();
      const url = anonymousClient.generateAuthUrl({
        scope: CALENDAR_SCOPE,
        state,
        access_type: 'offline',
        // Without it, Google returns a refresh token on the first authorization only.
        prompt: 'consent',
        code_challenge: codeChallenge,
        code_challenge_method: CodeChallengeMethod.S256,
      });
      return { url, codeVerifier };
    },

    /** Exchanges an authorization code and returns the refresh token. */
    async exchangeCode({ code, codeVerifier }) {
      const { tokens } = await translateErrors(anonymousClient.getToken({ code, codeVerifier }));
      if (!tokens.scope?.split(' ').includes(CALENDAR_SCOPE)) {
        throw new CalendarAccessError('scope_not_granted');
      }
      if (!tokens.refresh_token) throw new CalendarAccessError('refresh_token_missing');
      return tokens.refresh_token;
    },

    /** Returns one user's calendar operations, which share an access token. */
    createClient(refreshToken) {
      const oauthClient = createOAuthClient({ refresh_token: refreshToken });
      return createCalendarClient({ oauthClient, baseUrl: calendarBaseUrl });
    },

    /** Revokes a refresh token. One that is revoked or expired already counts as revoked. */
    async revokeToken(refreshToken) {
      await tryRequest(
        anonymousClient.revokeToken(refreshToken),
        ({ reason }) => reason === 'invalid_token',
      );
    },
  };
}
