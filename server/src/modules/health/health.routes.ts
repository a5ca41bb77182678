import { sql } from 'kysely';
import { z } from 'zod';

import { ApiError } from '../../http/apiError.js';
import { defineRoute, type Route } from '../../http/route.js';

export const healthRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the database answers',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
      errors: ['database_unavailable'],
    },
    async (_input, { database }) => {
      try {
        await sql`select 1`.execute(database);
      } catch (cause) {
        throw new ApiError('database_unavailable', 'the database did not answer', { cause });
      }
      return { status: 'ok' as const };
    },
  ),
];
