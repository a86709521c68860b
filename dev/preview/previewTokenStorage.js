const STORAGE_KEY = 'nokori.credentials';

/** Keeps the credentials in `localStorage`, because a browser has no keychain. */
export const previewTokenStorage = {
  async loadCredentials() {
    return JSON.parse(localStorage.getItem(STORAGE_KEY));
  },

  async saveCredentials(credentials) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  },

  async deleteCredentials() {
    localStorage.removeItem(STORAGE_KEY);
  },
};
