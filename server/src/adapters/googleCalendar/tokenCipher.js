import { compactDecrypt } from 'jose/jwe/compact/decrypt';
import { CompactEncrypt } from 'jose/jwe/compact/encrypt';

/** Creates a cipher that stores tokens as AES-256-GCM JWEs under the 32-byte `key`. */
export function createTokenCipher(key) {
  return {
    encryptToken(token) {
      return new CompactEncrypt(new TextEncoder().encode(token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key);
    },

    async decryptToken(encryptedToken) {
      const { plaintext } = await compactDecrypt(encryptedToken, key);
      return new TextDecoder().decode(plaintext);
    },
  };
}
