import { ApiError } from '../../http/apiError.js';

/** The rejection handler of a model call without which the turn cannot continue. */
export function throwAssistantUnavailable(cause: unknown): never {
  throw new ApiError('assistant_unavailable', 'the model failed, refused or exceeded the deadline', {
    cause,
  });
}
