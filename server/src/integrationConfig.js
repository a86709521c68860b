import { createPrivateKey } from 'node:crypto';
import { makeValidator, str } from 'envalid';

const ENCRYPTION_KEY_BYTES = 32;

/** Creates a validator that reports `hint` in place of the parser's error, which quotes the value. */
function createSecretValidator(hint, parseText) {
  return makeValidator((text) => {
    try {
      return parseText(text);
    } catch {
      throw new Error(hint);
    }
  });
}

function assertKeyType(pem, expectedType) {
  const { asymmetricKeyType } = createPrivateKey(pem);
  if (asymmetricKeyType !== expectedType) throw new Error(`Key type is not ${expectedType}.`);
}

const appleKey = createSecretValidator('Set it to the text of the .p8 key file.', (text) => {
  // Some hosts keep a variable on one line.
  const pem = text.replaceAll('\\n', '\n');
  assertKeyType(pem, 'ec');
  return pem;
});

const serviceAccount = createSecretValidator(
  "Set it to the text of the service account's JSON key file.",
  (text) => {
    const { project_id, client_email, private_key } = JSON.parse(text);
    if (!project_id || !client_email) throw new Error('project_id or client_email is missing.');
    assertKeyType(private_key, 'rsa');
    return { project_id, client_email, private_key };
  },
);

const encryptionKey = makeValidator((text) => {
  const key = Buffer.from(text, 'base64');
  if (key.length !== ENCRYPTION_KEY_BYTES) {
    throw new Error(`Set it to the output of "openssl rand -base64 ${ENCRYPTION_KEY_BYTES}".`);
  }
  return key;
});

const idList = makeValidator((text) => text.split(',').map((id) => id.trim()));

/** Declares variables that are optional together: once one is set, the others are required. */
function defineGroup(featureName, validatorsByName) {
  const names = Object.keys(validatorsByName);
  const options = {
    default: undefined,
    requiredWhen: (config) => names.some((name) => config[name] !== undefined),
    desc: `${featureName} needs all of ${names.join(', ')}. Set this one, or unset the others`,
  };
  return Object.fromEntries(names.map((name) => [name, validatorsByName[name](options)]));
}

/** The credentials of outside services. A feature whose group is unset is unavailable. */
export const INTEGRATION_VARIABLES = {
  ...defineGroup('Push to iOS', {
    APNS_TEAM_ID: str,
    APNS_KEY_ID: str,
    APNS_PRIVATE_KEY: appleKey,
    APNS_BUNDLE_ID: str,
  }),
  APNS_ENVIRONMENT: str({ choices: ['production', 'sandbox'], default: 'production' }),
  FCM_SERVICE_ACCOUNT: serviceAccount({ default: undefined }),
  ...defineGroup('Google Calendar', {
    GOOGLE_CLIENT_ID: str,
    GOOGLE_CLIENT_SECRET: str,
    GOOGLE_TOKEN_ENCRYPTION_KEY: encryptionKey,
  }),
  ...defineGroup('App Store billing', {
    APP_STORE_ISSUER_ID: str,
    APP_STORE_KEY_ID: str,
    APP_STORE_PRIVATE_KEY: appleKey,
    APP_STORE_BUNDLE_ID: str,
    APP_STORE_PRODUCT_IDS: idList,
  }),
  ...defineGroup('Google Play billing', {
    PLAY_SERVICE_ACCOUNT: serviceAccount,
    PLAY_PACKAGE_NAME: str,
    PLAY_PRODUCT_IDS: idList,
  }),
};
