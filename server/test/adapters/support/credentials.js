import { generateKeyPairSync, randomBytes } from 'node:crypto';

const toPem = (privateKey) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Generates a key like Apple's `.p8` files: the private key as PEM text, and the public key. */
export function generateAppleKeyPair() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { privateKey: toPem(privateKey), publicKey };
}

/** Generates the content of a Google service account key file. */
export function generateServiceAccount() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    project_id: 'nokori-test',
    client_email: 'server@example.com',
    private_key: toPem(privateKey),
  };
}

/** Returns the variables of every outside service, with generated keys. */
export function buildIntegrationEnvironment() {
  const { privateKey } = generateAppleKeyPair();
  const serviceAccount = JSON.stringify(generateServiceAccount());
  return {
    APNS_TEAM_ID: 'TEAM123456',
    APNS_KEY_ID: 'KEY1234567',
    APNS_PRIVATE_KEY: privateKey,
    APNS_BUNDLE_ID: 'com.example.nokori',
    FCM_SERVICE_ACCOUNT: serviceAccount,
    GOOGLE_CLIENT_ID: 'client-id',
    GOOGLE_CLIENT_SECRET: 'client-secret',
    GOOGLE_TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'KEY7654321',
    APP_STORE_PRIVATE_KEY: privateKey.replaceAll('\n', '\\n'),
    APP_STORE_BUNDLE_ID: 'com.example.nokori',
    APP_STORE_PRODUCT_IDS: 'premium.monthly, premium.yearly',
    PLAY_SERVICE_ACCOUNT: serviceAccount,
    PLAY_PACKAGE_NAME: 'com.example.nokori',
    PLAY_PRODUCT_IDS: 'premium',
  };
}
