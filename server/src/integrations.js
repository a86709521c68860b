import { createAppStoreVerifier } from '#src/adapters/billing/appStoreVerifier.js';
import { createGooglePlayVerifier } from '#src/adapters/billing/googlePlayVerifier.js';
import { createReceiptVerifier } from '#src/adapters/billing/receiptVerifier.js';
import { createCalendarSync } from '#src/adapters/googleCalendar/calendarSync.js';
import { createTokenCipher } from '#src/adapters/googleCalendar/tokenCipher.js';
import { createApnsSender } from '#src/adapters/push/apnsSender.js';
import { createFcmSender } from '#src/adapters/push/fcmSender.js';
import { createPushGateway } from '#src/adapters/push/pushGateway.js';

/** The addresses of the real services. */
export const PRODUCTION_ENDPOINTS = {
  apns: { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' },
  fcm: 'https://fcm.googleapis.com',
  googleAuthorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  googleOAuth: 'https://oauth2.googleapis.com',
  googleCalendar: 'https://www.googleapis.com',
  appStore: {
    production: 'https://api.storekit.apple.com',
    sandbox: 'https://api.storekit-sandbox.apple.com',
  },
  googlePlay: 'https://androidpublisher.googleapis.com',
};

function createPushSenders({ config, clock, endpoints, fetchImplementation }) {
  const senders = {};
  if (config.APNS_KEY_ID) {
    senders.ios = createApnsSender({
      teamId: config.APNS_TEAM_ID,
      keyId: config.APNS_KEY_ID,
      privateKey: config.APNS_PRIVATE_KEY,
      bundleId: config.APNS_BUNDLE_ID,
      baseUrl: endpoints.apns[config.APNS_ENVIRONMENT],
      clock,
    });
  }
  if (config.FCM_SERVICE_ACCOUNT) {
    senders.android = createFcmSender({
      serviceAccount: config.FCM_SERVICE_ACCOUNT,
      baseUrl: endpoints.fcm,
      clock,
      fetchImplementation,
    });
  }
  return senders;
}

function createStoreVerifiers({ config, clock, endpoints, fetchImplementation }) {
  const verifiers = {};
  if (config.APP_STORE_KEY_ID) {
    verifiers.ios = createAppStoreVerifier({
      issuerId: config.APP_STORE_ISSUER_ID,
      keyId: config.APP_STORE_KEY_ID,
      privateKey: config.APP_STORE_PRIVATE_KEY,
      bundleId: config.APP_STORE_BUNDLE_ID,
      productIds: config.APP_STORE_PRODUCT_IDS,
      productionBaseUrl: endpoints.appStore.production,
      sandboxBaseUrl: endpoints.appStore.sandbox,
      clock,
    });
  }
  if (config.PLAY_SERVICE_ACCOUNT) {
    verifiers.android = createGooglePlayVerifier({
      serviceAccount: config.PLAY_SERVICE_ACCOUNT,
      packageName: config.PLAY_PACKAGE_NAME,
      productIds: config.PLAY_PRODUCT_IDS,
      baseUrl: endpoints.googlePlay,
      fetchImplementation,
    });
  }
  return verifiers;
}

function createCalendarAdapters({ config, endpoints, fetchImplementation }) {
  if (!config.GOOGLE_CLIENT_ID) return { calendarSync: null, tokenCipher: null };
  return {
    calendarSync: createCalendarSync({
      clientId: config.GOOGLE_CLIENT_ID,
      clientSecret: config.GOOGLE_CLIENT_SECRET,
      redirectUri: `${config.PUBLIC_URL}/google-calendar/callback`,
      authorizationUrl: endpoints.googleAuthorization,
      oauthBaseUrl: endpoints.googleOAuth,
      calendarBaseUrl: endpoints.googleCalendar,
      fetchImplementation,
    }),
    tokenCipher: createTokenCipher(config.GOOGLE_TOKEN_ENCRYPTION_KEY),
  };
}

/**
 * Builds `{ pushGateway, receiptVerifier, calendarSync, tokenCipher }` from the credentials in
 * `options.config`. `options` also holds `clock`, `endpoints` and, for Google's clients, an optional
 * `fetchImplementation`.
 */
export function createIntegrations(options) {
  return {
    pushGateway: createPushGateway(createPushSenders(options)),
    receiptVerifier: createReceiptVerifier(createStoreVerifiers(options)),
    ...createCalendarAdapters(options),
  };
}
