import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { replaceDatabaseName, runAdminStatement } from '#dev/databaseAdmin.js';

/** Returns `{ name, url }` of a database that does not exist yet, and that the run will drop. */
export function reserveTestDatabase() {
  const template = inject('templateDatabase');
  const name = `${template.name}_${randomBytes(4).toString('hex')}`;
  return { name, url: replaceDatabaseName(template.url, name) };
}

/** Creates an empty, migrated database, and returns its `{ name, url }`. */
export async function createTestDatabase() {
  const database = reserveTestDatabase();
  const templateName = inject('templateDatabase').name;
  await runAdminStatement(
    database.url,
    `CREATE DATABASE ${database.name} TEMPLATE ${templateName}`,
  );
  return database;
}
