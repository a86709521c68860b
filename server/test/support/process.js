import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Options for `vi.waitFor` and `vi.waitUntil` that allow for a slow process start. */
export const WAIT_OPTIONS = { timeout: 45_000 };

/** Starts an entry point with only the given variables, and kills it when the test ends. */
export function startProcess(entryPath, env, args = []) {
  const child = fork(path.join(SERVER_DIRECTORY, entryPath), args, {
    env,
    execArgv: [],
    silent: true,
  });
  const messagePromise = once(child, 'message');
  const closePromise = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await closePromise;
  });

  return {
    child,
    waitForMessage: async () => (await messagePromise)[0],
    waitForOutput: (pattern) => vi.waitUntil(() => output.match(pattern), WAIT_OPTIONS),
    waitForExit: async () => ({ exitCode: (await closePromise)[0], output }),
  };
}

/** Returns the variables that the production entries require. */
export function buildProductionEnvironment(databaseUrl, smtpUrl) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://api.example.com',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Starts the production API, and returns its process with its `url`. */
export async function startApiProcess(env) {
  const apiProcess = startProcess('src/server.js', env);
  const [, port] = await apiProcess.waitForOutput(/"port":(\d+),/);
  return { ...apiProcess, url: `http://127.0.0.1:${port}` };
}
