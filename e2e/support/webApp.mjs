// Builds the dev entry for the web, and serves the result.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const DEV_DIRECTORY = new URL('../../dev/', import.meta.url);
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const express = createRequire(new URL('../../server/', import.meta.url))('express');

/** Exports the dev entry in production mode to `outputDirectory`. */
export async function exportWebApp(outputDirectory) {
  // Without a built-in address, the app takes the API's port from the page's query string.
  const env = {
    ...process.env,
    EXPO_PUBLIC_API_URL: undefined,
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
  };
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY, env },
  );
}

/** Serves `exportDirectory` on a free loopback port. Resolves to `{ url, stop }`. */
export async function serveWebApp(exportDirectory) {
  const server = express()
    .use(express.static(exportDirectory))
    // The export has no icon, and Chromium would log a 404 for it as a console error.
    .get('/favicon.ico', (_request, response) => response.sendStatus(204))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}
