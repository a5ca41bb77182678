import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { DatabaseError, type Pool, type PoolClient } from 'pg';

// A list of variable length gives a statement many texts, and each one takes memory in PostgreSQL.
const MAX_STATEMENTS_PER_CONNECTION = 200;
// Every run of a prepared statement raises this once a migration has changed its result columns.
const STALE_STATEMENT_ERROR_CODE = '0A000';

function createPreparingClient(client: PoolClient): PostgresPoolClient {
  const statementNameByText = new Map<string, string>();
  let hasStaleStatement = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    // Without parameters, a text may hold several statements, which cannot be prepared.
    if (values.length === 0) return client.query(text);

    const name = statementNameByText.get(text) ?? `statement_${statementNameByText.size}`;
    statementNameByText.set(text, name);
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      if (error instanceof DatabaseError && error.code === STALE_STATEMENT_ERROR_CODE) {
        hasStaleStatement = true;
      }
      throw error;
    }
  }

  return {
    // The other overload takes a cursor, which Kysely uses only for streaming.
    query: query as PostgresPoolClient['query'],
    release: (isBroken) =>
      client.release(
        isBroken || hasStaleStatement || statementNameByText.size > MAX_STATEMENTS_PER_CONNECTION,
      ),
  };
}

/** Gives Kysely connections that prepare each statement once, so that PostgreSQL can reuse its plan. */
export function createPreparingPool(pool: Pool): PostgresPool {
  const preparingClients = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? createPreparingClient(client);
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
    end: () => pool.end(),
  };
}
