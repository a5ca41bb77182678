export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  code_attempts_exhausted: 400,
  invalid_passkey: 400,
  audio_too_long: 400,
  speech_not_recognized: 400,
  unauthenticated: 401,
  own_space: 403,
  review_not_allowed: 403,
  not_found: 404,
  duplicate_enquiry: 409,
  enquiry_closed: 409,
  enquiry_expired: 409,
  first_reply_required: 409,
  space_unavailable: 409,
  plan_option_unavailable: 409,
  duplicate_review: 409,
  identity_taken: 409,
  last_identity: 409,
  payload_too_large: 413,
  code_limit_reached: 429,
  network_code_limit_reached: 429,
  wrong_code_limit_reached: 429,
  passkey_limit_reached: 429,
  enquiry_limit_reached: 429,
  message_limit_reached: 429,
  assistant_turn_limit_reached: 429,
  assistant_attempt_limit_reached: 429,
  internal_error: 500,
  code_delivery_failed: 503,
  assistant_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

interface ErrorDetails {
  fieldErrors?: Record<string, string>;
  enquiryId?: string;
  retryAfterSeconds?: number;
  /** Logged, never sent to the client. */
  cause?: unknown;
}

/** A failure that the client can act on. `message` is for programmers; the app words each `code`. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createValidationError(fieldErrors: Record<string, string>): ApiError {
  const problems = Object.entries(fieldErrors).map(([fieldName, problem]) => `${fieldName}: ${problem}`);
  return new ApiError('validation_failed', problems.join('; '), { fieldErrors });
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}
