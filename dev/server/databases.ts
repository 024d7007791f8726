import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { readEnvironment } from '../../server/settings';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/lovage';
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  // pg reads the default user from $USER, which containers often leave unset.
  process.env.PGUSER ??= userInfo().username;
  return readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the address of another database on the configured server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runStatement(databaseUrl: string, statement: string) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(name: string, templateName?: string) {
  const source = templateName
    ? `template ${escapeIdentifier(templateName)}`
    : "template template0 encoding 'UTF8'";
  return runStatement(
    getDatabaseUrl('postgres'),
    `create database ${escapeIdentifier(name)} ${source}`,
  );
}

export function dropDatabase(name: string) {
  return runStatement(
    getDatabaseUrl('postgres'),
    `drop database if exists ${escapeIdentifier(name)}`,
  );
}

export async function ensureDatabaseExists(databaseUrl: string) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (
      !(error instanceof DatabaseError) ||
      error.code !== UNKNOWN_DATABASE_CODE
    ) {
      throw error;
    }
    await createDatabase(
      decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    );
  }
}
