/**
 * Creates a consent flow that answers at once, with the code that the dev server accepts.
 * @param {{ outcome?: 'authorized' | 'cancelled' | 'failed' }} [options]
 */
export function createFakeGoogleAuthorization({ outcome = 'authorized' } = {}) {
  return {
    async requestAuthorization({ state }) {
      if (outcome !== 'authorized') return { status: outcome };
      return { status: 'authorized', code: 'dev-authorization-code', state };
    },
  };
}
