import http2 from 'node:http2';
import { text as readText } from 'node:stream/consumers';

// Firewalls drop idle connections silently, and reminders go out in one burst a day.
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/** Creates a client that shares one HTTP/2 connection to `baseUrl` and reopens it when it ends. */
export function createHttp2Client({ baseUrl, timeoutMs }) {
  let currentSession = null;

  function getSession() {
    if (currentSession && !currentSession.closed && !currentSession.destroyed) {
      return currentSession;
    }
    const session = http2.connect(baseUrl);
    // Each open stream receives the same error and reports it to its caller.
    session.on('error', () => {});
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    currentSession = session;
    return session;
  }

  return {
    /** Posts `body` and resolves with `{ status, text }`. Rejects on a network error or timeout. */
    async sendRequest({ path, headers, body }) {
      const session = getSession();
      const signal = AbortSignal.timeout(timeoutMs);
      const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
      let status;
      stream.once('response', (responseHeaders) => (status = responseHeaders[':status']));
      stream.end(body);
      try {
        const text = await readText(stream);
        // A stream ends without an error when the server closes the connection before answering.
        if (!status) throw Object.assign(new Error('No response'), { code: 'ECONNRESET' });
        return { status, text };
      } catch (error) {
        // The connection may be dead, so later requests open a new one.
        session.close();
        throw error;
      }
    },

    close() {
      currentSession?.close();
    },
  };
}
