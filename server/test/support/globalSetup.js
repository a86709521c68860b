import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
  runAdminStatement,
} from '#dev/databaseAdmin.js';
import { getDevDatabaseUrl } from '#dev/environment.js';
import { runProcess } from '#src/lifecycle.js';
import { createLogger } from '#src/logger.js';
import { migrateDatabase } from '#src/schema.js';

/** Migrates the template that test files clone. The teardown drops it and all of its clones. */
export default async function setUpTemplateDatabase(project) {
  const templateName = `nokori_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), templateName);
  await runProcess(async () => {
    await createDatabaseIfMissing(templateUrl);
    await migrateDatabase(templateUrl, createLogger('silent'));
  });
  project.provide('templateDatabase', { name: templateName, url: templateUrl });

  return async () => {
    const databases = await runAdminStatement(
      templateUrl,
      `SELECT datname FROM pg_database WHERE starts_with(datname, '${templateName}')`,
    );
    await Promise.all(
      databases.map(({ datname }) => runAdminStatement(templateUrl, `DROP DATABASE ${datname}`)),
    );
  };
}
