import type { Pool, PoolClient } from 'pg';

/**
 * @socket.io/postgres-adapter 0.5 replaces a dropped LISTEN connection without releasing it. Each drop would
 * leak a pool connection and block `pool.end()`. Remove the release once the adapter does it.
 * `onConnect` runs whenever the adapter has acquired a LISTEN connection.
 */
export function createAdapterPool(pool: Pool, onConnect: () => void): Pool {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release());
    onConnect();
    return client;
  }

  // The adapter's parameter is a whole Pool, but it calls only these two methods.
  return { connect, query: pool.query.bind(pool) } as Pool;
}
