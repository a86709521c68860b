import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartupError } from '#src/errors.js';

// Longer than a load balancer's usual 60 s, so that it never reuses a socket that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

/** Starts an HTTP server and resolves with it once it is listening. */
export async function startHttpServer(requestListener, { HOST, PORT }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot start the API (${error.message}). Free the port, or set PORT or HOST to another.`,
    );
  }
  return server;
}

/** Stops accepting connections, and resolves once the requests in flight have been answered. */
export async function drainHttpServer(server) {
  // close() ends only the connections that are idle at that moment.
  server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
  clearTimeout(timeoutTimer);
}
