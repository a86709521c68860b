// Runs one in-memory API server for each test file that imports this module.
import { create as createAxios } from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createFakeClock } from '../dev/fakes/clock';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** Thursday 13 May 2027, 12:00 in Tokyo. Every test starts at this time. */
const DEFAULT_NOW = '2027-05-13T03:00:00.000Z';

/** The clock of every test phone. `setNow` moves it together with the server's. */
export const clock = createFakeClock(DEFAULT_NOW);

let serverProcess;
let serverUrl;

function startServer() {
  serverProcess = fork('dev/memoryServer.js', ['--now', DEFAULT_NOW, '--no-seed'], {
    cwd: SERVER_DIRECTORY,
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      AUTH_RATE_LIMIT: '100000',
      API_RATE_LIMIT: '100000',
    },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    serverProcess.once('message', ({ url }) => resolve(url));
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
  });
}

/** Returns the base URL of this file's server. */
export function getServerUrl() {
  return serverUrl;
}

/** Creates an HTTP client that bypasses the app. Its requests resolve to the response body. */
export function createServerClient(token) {
  const client = createAxios({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    adapter: 'http',
    proxy: false,
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const reason = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
      throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${reason}`);
    },
  );
  return client;
}

/** Sets the time on the server and on the phones to the ISO timestamp `now`. */
export async function setNow(now) {
  await createServerClient().put('/dev/clock', { now });
  clock.setNow(now);
}

/** Resolves to the messages that the server has mailed to `email`, oldest first. */
export async function listMail(email) {
  const { messages } = await createServerClient().get('/dev/mail');
  return messages.filter((message) => message.to === email);
}

beforeAll(async () => {
  serverUrl = await startServer();
});

beforeEach(() => setNow(DEFAULT_NOW));

afterAll(async () => {
  if (serverProcess.kill('SIGKILL')) await once(serverProcess, 'exit');
});
