import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';
import {
  STATUS_BY_ERROR_CODE,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '@domain/api/errors';
import { getErrorDetails } from '../errorDetails';
import type { AppEnvironment } from './router';

export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export function createInputError(fields: FieldErrors): HttpError {
  const [firstError = []] = Object.entries(fields);
  return new HttpError('invalid_input', firstError.join(': '), fields);
}

/** Maps the path of each item that `isInvalid` to its message. */
export function listItemErrors<Item>(
  listName: string,
  items: readonly Item[],
  isInvalid: (item: Item) => boolean,
  getMessage: (item: Item) => string,
): FieldErrors {
  return Object.fromEntries(
    items.flatMap((item, index) =>
      isInvalid(item) ? [[`${listName}[${index}]`, getMessage(item)]] : [],
    ),
  );
}

export function assertNoFieldErrors(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) {
    throw createInputError(fields);
  }
}

export function requireFound<Value>(
  value: Value | null | undefined,
  resourceName: string,
): Value {
  if (value === undefined || value === null) {
    throw new HttpError('not_found', `No ${resourceName} has this id`);
  }
  return value;
}

export function createErrorHandler(
  logger: Logger,
): ErrorHandler<AppEnvironment> {
  return (error, context) => {
    if (!(error instanceof HttpError)) {
      logger.error({ error: getErrorDetails(error) }, 'request failed');
    }
    const { code, message, fields } =
      error instanceof HttpError
        ? error
        : new HttpError('internal', 'The server failed to handle the request');
    const body: ErrorBody = { error: { code, message, fields } };
    return context.json(body, STATUS_BY_ERROR_CODE[code]);
  };
}
