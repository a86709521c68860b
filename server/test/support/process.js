import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Options for `vi.waitFor` and `vi.waitUntil` that allow for a slow process start. */
export const WAIT_OPTIONS = { timeout: 45_000 };

/** Collects the output of a child process, and sends it `stopSignal` when the test ends. */
export function monitorProcess(child, stopSignal) {
  const closePromise = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const waitForExit = async () => ({ exitCode: (await closePromise)[0], output });

  function stopProcess(signal) {
    child.kill(signal);
    return waitForExit();
  }
  onTestFinished(() => stopProcess(stopSignal));

  return {
    child,
    waitForOutput: (pattern) => vi.waitUntil(() => output.match(pattern), WAIT_OPTIONS),
    waitForExit,
    stopProcess,
  };
}

/** Starts an entry point with only the given variables, and kills it when the test ends. */
export function startProcess(entryPath, env, args = []) {
  const child = fork(path.join(SERVER_DIRECTORY, entryPath), args, {
    env,
    execArgv: [],
    silent: true,
  });
  const messagePromise = once(child, 'message');
  return {
    ...monitorProcess(child, 'SIGKILL'),
    waitForMessage: async () => (await messagePromise)[0],
  };
}

/** Starts a script of package.json with the given variables, and stops it when the test ends. */
export function startNpmScript(scriptName, env) {
  const child = spawn('npm', ['run', '--no-update-notifier', '--logs-max=0', scriptName], {
    cwd: SERVER_DIRECTORY,
    env: { ...env, PATH: process.env.PATH, HOME: process.env.HOME },
  });
  return monitorProcess(child, 'SIGTERM');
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

/** Resolves with the URL of an API process once it is listening. */
export async function waitForApiUrl(apiProcess) {
  const [, port] = await apiProcess.waitForOutput(/"port":(\d+),/);
  return `http://127.0.0.1:${port}`;
}

/** Starts the production API, and returns its process with its `url`. */
export async function startApiProcess(env) {
  const apiProcess = startProcess('src/server.js', env);
  return { ...apiProcess, url: await waitForApiUrl(apiProcess) };
}

/** Starts a worker, and returns its process once it is taking jobs. */
export async function startWorkerProcess(env, entryPath = 'src/worker.js') {
  const worker = startProcess(entryPath, env);
  await worker.waitForOutput(/Worker ready/);
  return worker;
}
