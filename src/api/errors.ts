import { AxiosError } from 'axios';

import type { Schema } from './types';

type ErrorBody = Schema<'ErrorResponse'>['error'];

type ApiErrorCode = ErrorBody['code'] | 'offline' | 'timeout' | 'unreachable';

interface ApiErrorDetails extends Omit<ErrorBody, 'code'> {
  code: ApiErrorCode;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fieldErrors: ErrorBody['fieldErrors'];
  readonly enquiryId: ErrorBody['enquiryId'];
  readonly retryAfterSeconds: number | undefined;

  constructor(details: ApiErrorDetails, options?: ErrorOptions) {
    super(details.message, options);
    this.code = details.code;
    this.fieldErrors = details.fieldErrors;
    this.enquiryId = details.enquiryId;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'unreachable');
}

/** For a request by id. A truncated link has a malformed id, which the server rejects as invalid input. */
export function isUnknownIdError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'validation_failed');
}

export function convertToApiError(cause: AxiosError<Partial<Schema<'ErrorResponse'>> | null>): ApiError {
  const { response, message } = cause;
  if (response?.data?.error?.code) {
    const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
    return new ApiError({ ...response.data.error, retryAfterSeconds }, { cause });
  }

  // A response without the API's error body comes from a proxy, so it also counts as unreachable.
  const code = cause.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  return new ApiError({ code, message }, { cause });
}
