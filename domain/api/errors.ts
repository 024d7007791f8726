export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  purchase_refused: 402,
  forbidden: 403,
  save_limit: 403,
  plus_required: 403,
  not_found: 404,
  email_taken: 409,
  trial_used: 409,
  conflict: 409,
  no_address: 409,
  too_large: 413,
  not_publishable: 422,
  invalid_picture: 422,
  import_blocked_address: 422,
  import_refused: 422,
  import_not_found: 422,
  import_timeout: 422,
  import_unreachable: 422,
  import_wrong_type: 422,
  import_too_large: 422,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Messages by input path, such as `items[2].name`. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}
