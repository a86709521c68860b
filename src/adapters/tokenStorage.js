import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'nokori.credentials';

// A session belongs to one phone, so a backup must not carry it to another.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the credentials, `{ token, userId }`, in the Keychain or the Android Keystore. */
export const tokenStorage = {
  /** Resolves to null when no user is signed in. */
  async loadCredentials() {
    return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS));
  },

  saveCredentials(credentials) {
    return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS);
  },

  deleteCredentials() {
    return SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS);
  },
};
