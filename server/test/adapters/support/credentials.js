import { generateKeyPairSync } from 'node:crypto';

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
