import { execFile, spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createLogger } from '#src/logger.js';
import { migrateDatabase } from '#src/schema.js';
import { monitorProcess } from '#test/support/process.js';

const UNPRIVILEGED_USER_ID = 65534;
const PROGRAM_DIRECTORY = spawnSync('pg_config', ['--bindir']).stdout?.toString().trim() ?? '';
const PROGRAM_OPTIONS = {
  cwd: tmpdir(),
  env: { PATH: PROGRAM_DIRECTORY, LC_ALL: 'C' },
  // PostgreSQL refuses to run as root.
  ...(userInfo().uid === 0 && { uid: UNPRIVILEGED_USER_ID, gid: UNPRIVILEGED_USER_ID }),
};

/** False where PostgreSQL is not installed on this machine, as when it runs in Docker. */
export const CAN_CREATE_CLUSTER = existsSync(path.join(PROGRAM_DIRECTORY, 'postgres'));

/** Runs one of PostgreSQL's programs to completion. */
export function runPostgresProgram(programName, args) {
  return promisify(execFile)(programName, args, PROGRAM_OPTIONS);
}

/**
 * Starts a migrated PostgreSQL cluster for the current test alone. It listens only on a socket in
 * its temporary `directory`. `stopServer` takes SIGINT for a fast shutdown, or SIGQUIT for a crash.
 */
export async function createCluster() {
  const directory = path.join(tmpdir(), `nokori-${randomBytes(4).toString('hex')}`);
  const url = `postgres://nokori@localhost/postgres?host=${directory}&port=5432`;
  let server;

  async function startServer() {
    const args = ['-D', directory, '-k', directory, '-h', ''];
    server = monitorProcess(spawn('postgres', args, PROGRAM_OPTIONS), 'SIGQUIT');
    await server.waitForOutput(/ready to accept connections/);
  }

  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  const initdbOptions = ['--username=nokori', '--encoding=UTF8', '--no-sync'];
  await runPostgresProgram('initdb', [...initdbOptions, directory]);
  await startServer();
  await migrateDatabase(url, createLogger('silent'));
  return { url, directory, startServer, stopServer: (signal) => server.stopProcess(signal) };
}
