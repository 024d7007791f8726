import { customType } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A `timestamptz` that is read and written as an ISO 8601 string. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
  toDriver: value => new Date(value).toISOString(),
});

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}
