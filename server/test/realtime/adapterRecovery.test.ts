import { expect, it } from 'vitest';

import { connectSocket } from '../support/sockets.js';
import { pool } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

async function listAdapterPids() {
  const { rows } = await pool.query(
    `select pid from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`,
  );
  return rows.map(({ pid }) => pid);
}

/** Resolves once the adapter listens on a new connection. */
async function dropAdapterConnection() {
  await expect.poll(listAdapterPids).toHaveLength(1);
  const [pid] = await listAdapterPids();
  await pool.query('select pg_terminate_backend($1)', [pid]);
  await expect.poll(listAdapterPids).not.toContain(pid);
  await expect.poll(listAdapterPids).toHaveLength(1);
}

it("releases the pool slot of the adapter's dropped connection", async () => {
  await dropAdapterConnection();

  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
});

it('closes the transport of a socket that may have missed events', async () => {
  const { socket } = await connectSocket(await createTestUser());
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

  await dropAdapterConnection();

  expect(await disconnectReason).toBe('transport close');
});
