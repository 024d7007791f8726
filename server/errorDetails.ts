import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's own message holds query parameters, so only its cause is used. */
export function getErrorDetails(thrown: unknown) {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  const { message, code, stack } = Object(error) as NodeJS.ErrnoException;
  return { message: message || code || String(error), code, stack };
}
