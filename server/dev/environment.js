import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';
import { DATABASE_VARIABLES, loadConfig } from '#src/config.js';

const ENV_FILE = new URL('../.env', import.meta.url);

/** Returns the variables of `server/.env`, overridden by those of the process. */
export function readDevEnvironment() {
  const fileVariables = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}

/** Returns DATABASE_URL, or else `nokori_dev` on localhost as the operating system's user. */
export function getDevDatabaseUrl() {
  const environment = readDevEnvironment();
  environment.DATABASE_URL ||= `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/nokori_dev`;
  return loadConfig(DATABASE_VARIABLES, environment).DATABASE_URL;
}
