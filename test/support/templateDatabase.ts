import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/databases';
import { loadContent } from '../../server/content/loadContent';
import { connectDatabase } from '../../server/db/connection';
import { migrateDatabase } from '../../server/db/startup';
import { CONTENT_DIRECTORY } from '../../server/paths';
import { exitWithError } from '../../server/processLifecycle';

export function generateDatabaseName() {
  return `lovage_test_${randomBytes(6).toString('hex')}`;
}

/** Loads the catalogue once. Each test server then copies this database. */
export async function createTemplateDatabase() {
  const name = generateDatabaseName();
  await createDatabase(name).catch(exitWithError);
  process.env.TEST_TEMPLATE_DATABASE = name;
  const { pool, db } = connectDatabase(getDatabaseUrl(name));
  await migrateDatabase(db);
  await loadContent(db, CONTENT_DIRECTORY);
  await pool.end();
}

export function dropTemplateDatabase() {
  return dropDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
