import type { ErrorRequestHandler } from 'express';
import createHttpError from 'http-errors';
import type { Logger } from 'pino';

import { ApiError } from './apiError.js';

/** Classifies any thrown value. Express and its middleware report client faults as `HttpError`. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError('validation_failed', 'path has invalid percent-encoding');
  }
  if (!createHttpError.isHttpError(error) || error.status >= 500) {
    return new ApiError('internal_error', 'unexpected server error', { cause: error });
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `request body exceeds the limit of ${error.limit} bytes`);
  }
  return new ApiError('validation_failed', `request is malformed: ${error.message}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, details } = convertToApiError(error);
    const { fieldErrors, enquiryId, retryAfterSeconds, cause } = details;
    if (status >= 500) logger.error({ code, error: cause ?? error }, 'request failed');
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message, fieldErrors, enquiryId } });
  };
}
