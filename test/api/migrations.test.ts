import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/databases';
import { findProfileRowByEmail } from '../../server/account/profiles';
import { connectDatabase } from '../../server/db/connection';
import { migrateDatabase } from '../../server/db/startup';
import { MIGRATIONS_DIRECTORY } from '../../server/paths';
import { generateDatabaseName } from '../support/templateDatabase';

const databaseName = generateDatabaseName();
const { pool, db } = connectDatabase(getDatabaseUrl(databaseName));

beforeAll(() => createDatabase(databaseName));
afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

async function applyInitialMigration() {
  const migrationsFolder = mkdtempSync(
    path.join(tmpdir(), 'lovage-migrations-'),
  );
  cpSync(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta', '_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );
  await migrate(db, { migrationsFolder });
  rmSync(migrationsFolder, { recursive: true });
}

test('a profile of the initial schema is whole after every later migration', async () => {
  await applyInitialMigration();
  await pool.query(
    `insert into profiles (email, password_hash, diet, excluded_ingredient_ids, household_size, nutrient_defaults, created_at)
     values ('early@example.com', 'hash', 'vegan', '{peanut}', 4, '{"kcalMax": 600}', now())`,
  );

  await migrateDatabase(db);

  expect(await findProfileRowByEmail(db, 'early@example.com')).toMatchObject({
    passwordHash: 'hash',
    diet: 'vegan',
    excludedIngredientIds: ['peanut'],
    householdSize: 4,
    nutrientDefaults: { kcalMax: 600 },
    aisleOrder: [],
  });
});
