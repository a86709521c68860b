// Starts the development API and then Expo. When either ends, the other is stopped.
import { fork, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = new URL('../../', import.meta.url);
const SERVER_DIRECTORY = new URL('server/', ROOT_DIRECTORY);
const EXPO_CLI_PATH = fileURLToPath(new URL('node_modules/expo/bin/cli', ROOT_DIRECTORY));

const commandArguments = process.argv.slice(2);
const serverEntry = commandArguments.includes('--memory')
  ? 'dev/memoryServer.js'
  : 'dev/postgresServer.js';
const expoArguments = commandArguments.filter((argument) => argument !== '--memory');
const childProcesses = [];

function stopChildProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

function superviseProcess(childProcess) {
  childProcesses.push(childProcess);
  childProcess.once('exit', (exitCode) => {
    process.exitCode ||= exitCode;
    stopChildProcesses();
  });
  return childProcess;
}

function startExpo({ url: apiUrl }) {
  superviseProcess(
    spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', ...expoArguments], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_API_PORT: new URL(apiUrl).port },
      // Expo shows its QR code and key commands only when it owns the terminal.
      stdio: 'inherit',
    }),
  );
}

if (!existsSync(new URL('node_modules', SERVER_DIRECTORY))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);

// Expo starts once the API listens, so that a database error is the only message on screen.
superviseProcess(
  fork(serverEntry, { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit', 'ipc'] }),
).once('message', startExpo);
