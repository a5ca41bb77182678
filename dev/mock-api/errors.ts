import type { NextFunction, Request, Response } from 'express';

import type { Schema } from '@/api/types';

type ErrorBody = Schema<'ErrorResponse'>['error'];

/** Throw this from a route to send the API's error response. */
export class MockApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorBody['code'],
    readonly details: Pick<ErrorBody, 'fieldErrors' | 'enquiryId'> & { retryAfterSeconds?: number } = {},
  ) {
    super(`request failed with ${code}`);
  }
}

export function handleMockApiError(
  error: unknown,
  _request: Request,
  response: Response<Schema<'ErrorResponse'>>,
  next: NextFunction,
): void {
  if (!(error instanceof MockApiError)) return next(error);

  const { retryAfterSeconds, ...details } = error.details;
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(error.status).json({ error: { code: error.code, message: error.message, ...details } });
}
