import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const POLL_TIMEOUT_MS = 40_000;

export async function waitUntil(condition) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout while waiting for ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function queryRows(db, statement, values = []) {
  return (await db.$client.query(statement, values)).rows;
}

/** Runs `statement` in a transaction, and returns the function that commits it. */
export async function acquireLock(db, statement, values = []) {
  const client = await db.$client.connect();
  await client.query('begin');
  await client.query(statement, values);
  return async function releaseLock() {
    await client.query('commit');
    client.release();
  };
}

export function waitForBlockedQueries(db, queryCount) {
  return waitUntil(async () => {
    const rows = await queryRows(
      db,
      `select pid from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length >= queryCount;
  });
}

/** Lists the tables, of every schema, with a row whose text matches `pattern`. */
export async function listTablesMatching(db, pattern) {
  const tables = await queryRows(
    db,
    `select format('%I.%I', table_schema, table_name) as name,
            string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema not in ('pg_catalog', 'information_schema')
       and data_type <> 'bytea'
     group by 1 order by 1`,
  );
  const tableNames = [];
  for (const { name, columns } of tables) {
    const statement = `select from ${name} where concat_ws(' ', ${columns}) ~ $1 limit 1`;
    if ((await queryRows(db, statement, [pattern])).length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

export function expireEntitlement(db, user) {
  return queryRows(
    db,
    "update profiles set entitlement_expires_at = now() - interval '1 minute' where uid = $1",
    [user.profile.uid],
  );
}
