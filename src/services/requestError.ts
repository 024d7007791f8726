import { isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode, FieldErrors } from '@domain/api/errors';

/** Only `rejected` is the server's definite answer. The others may succeed later. */
export type FailureKind = 'offline' | 'timeout' | 'server' | 'rejected';

export class RequestError extends Error {
  readonly kind: FailureKind;
  readonly code: ErrorCode | undefined;
  readonly fields: FieldErrors;

  constructor(kind: FailureKind, details?: ErrorBody['error']) {
    super(details?.message ?? `Request failed: ${kind}`);
    this.kind = kind;
    this.code = details?.code;
    this.fields = details?.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

export function isRejection(error: unknown): error is RequestError {
  return error instanceof RequestError && error.kind === 'rejected';
}

export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    throw error;
  }
  const { response } = error;
  // A success status fails only for a body that is not JSON: a Wi-Fi login page.
  if (!response || response.status < 400) {
    return new RequestError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  }
  // A 4xx without our error body comes from a proxy or a Wi-Fi login page.
  const details = response.data?.error?.code ? response.data.error : undefined;
  const isRejected = details !== undefined && response.status < 500;
  return new RequestError(isRejected ? 'rejected' : 'server', details);
}
