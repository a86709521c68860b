// Runs the development API on a PostgreSQL database of its own.
import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { replaceDatabaseName, runAdminStatement } from '../../server/dev/databaseAdmin.js';
import { getDevDatabaseUrl } from '../../server/dev/environment.js';

const SERVER_DIRECTORY = new URL('../../server/', import.meta.url);
const UNLIMITED_RATE = '1000000';

/** Thursday 13 May 2027, 12:00 in Tokyo. */
export const DEFAULT_NOW = '2027-05-13T03:00:00Z';

/** The API as a child process with a fixed clock. `url` changes with every start. */
export class ApiServer {
  #databaseName = `nokori_e2e_${randomBytes(4).toString('hex')}`;
  #shouldSeed;
  #childProcess;

  /** With `shouldSeed`, the database holds the test logins of `server/dev/seed`. */
  constructor({ now = DEFAULT_NOW, shouldSeed = false } = {}) {
    this.now = now;
    this.#shouldSeed = shouldSeed;
  }

  /** Starts the server on a free loopback port. The first start creates the database. */
  async start() {
    const flags = ['--now', this.now, ...(this.#shouldSeed ? [] : ['--no-seed'])];
    const childProcess = fork('dev/postgresServer.js', flags, {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: replaceDatabaseName(getDevDatabaseUrl(), this.#databaseName),
        HOST: '127.0.0.1',
        PORT: '0',
        AUTH_RATE_LIMIT: UNLIMITED_RATE,
        API_RATE_LIMIT: UNLIMITED_RATE,
      },
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    this.#childProcess = childProcess;
    this.url = await new Promise((resolve, reject) => {
      childProcess.once('message', ({ url }) => resolve(url));
      childProcess.once('exit', (code) => reject(new Error(`The API exited with code ${code}.`)));
    });
  }

  /** Replaces the process with a new one on the same database. */
  async restart() {
    await this.#stopProcess();
    await this.start();
  }

  /** Stops the server and drops its database. */
  async dispose() {
    await this.#stopProcess();
    await runAdminStatement(getDevDatabaseUrl(), `DROP DATABASE IF EXISTS ${this.#databaseName}`);
  }

  async #stopProcess() {
    if (this.#childProcess?.kill()) await once(this.#childProcess, 'exit');
  }
}
