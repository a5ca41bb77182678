import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { database } from '../support/testServer.js';
import { createMutationsArbitrary, listSingleMutations } from './mutations.js';
import { operations } from './operations.js';
import { sendRequest } from './sendRequest.js';
import { createValidRequest } from './validRequest.js';

const RANDOM_SEED = 20_270_111;
const RANDOM_RUNS_PER_INPUT = 4;
const REPEATABLE_METHODS = ['get', 'put', 'patch'];
const REFUSAL_CODES = ['validation_failed', 'invalid_passkey', 'unauthenticated', 'not_found'];

function needsNewRequest(operation, response) {
  return !REPEATABLE_METHODS.includes(operation.method) && !REFUSAL_CODES.includes(response.body.error?.code);
}

describe.each(operations)('$method $path ($mediaType)', (operation) => {
  // When this fails for a new operation, add the values that it needs to validRequest.ts.
  it('accepts the request that the mutations start from', async () => {
    const response = await sendRequest(operation, await createValidRequest(operation));

    expect(response.status, response.text).toBeLessThan(300);
  });

  it('answers malformed input without a server error', async () => {
    let validRequest = await createValidRequest(operation);
    const property = fc.asyncProperty(createMutationsArbitrary(operation), async (mutations) => {
      const response = await sendRequest(operation, validRequest, mutations);

      expect(response.status).toBeLessThan(500);
      // A duplicate check or a rate limit would otherwise stop later requests before the code under test.
      if (needsNewRequest(operation, response)) {
        await database.deleteFrom('rateLimits').execute();
        validRequest = await createValidRequest(operation);
      }
    });
    const examples = listSingleMutations(operation).map((mutations) => [mutations]);
    const numRuns = examples.length + RANDOM_RUNS_PER_INPUT * operation.inputs.length;

    await fc.assert(property, { seed: RANDOM_SEED, examples, numRuns, endOnFailure: true });
  });
});
