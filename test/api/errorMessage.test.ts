import { getErrorMessage } from '@/api/errorMessage';
import { ApiError } from '@/api/errors';

describe('getErrorMessage', () => {
  it('words a server error code for the user', () => {
    const error = new ApiError({ code: 'space_unavailable', message: 'space 1 has status paused' });

    expect(getErrorMessage(error)).toBe('This space is not currently available.');
  });

  it.each([
    [20, '20 seconds'],
    [130, '3 minutes'],
    [7200, '2 hours'],
  ])('states a Retry-After of %i seconds as %s', (retryAfterSeconds, expectedDuration) => {
    const error = new ApiError({
      code: 'enquiry_limit_reached',
      message: 'limit reached',
      retryAfterSeconds,
    });

    expect(getErrorMessage(error)).toBe(`You can send 20 enquiries a day. Try again in ${expectedDuration}.`);
  });

  it.each([
    ['a programming error', new TypeError('value is undefined')],
    ['an unknown code', new ApiError({ code: 'future_code' as ApiError['code'], message: 'unsupported' })],
  ])('gives a generic message for %s', (_description, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  });
});
