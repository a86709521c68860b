import { fileURLToPath } from 'node:url';

import { runAdminStatement } from '../../server/dev/databaseAdmin.js';
import { getDevDatabaseUrl } from '../../server/dev/environment.js';
import { runProcess } from '../../server/src/lifecycle.js';
import { exportWebApp, serveWebApp } from './webApp.mjs';

const DEFAULT_EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/**
 * Serves the app to every worker at `E2E_APP_URL`. `E2E_EXPORT_DIRECTORY` may name an existing web
 * export, such as the previous run's `dev/dist`, to skip the build.
 */
export default async function setUpWebApp() {
  // A wrong DATABASE_URL is reported before the build, which takes a minute or more.
  await runProcess(() => runAdminStatement(getDevDatabaseUrl(), 'SELECT 1'));

  const existingDirectory = process.env.E2E_EXPORT_DIRECTORY;
  const exportDirectory = existingDirectory || DEFAULT_EXPORT_DIRECTORY;
  if (!existingDirectory) await exportWebApp(exportDirectory);

  const webApp = await serveWebApp(exportDirectory);
  process.env.E2E_APP_URL = webApp.url;
  return webApp.stop;
}
