import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { convertToApiError } from '../http/errorHandler.js';
import { authenticateToken, type SessionDependencies } from '../modules/auth/session.service.js';
import { createAdapterPool } from './adapterPool.js';
import { getSessionRoom, getUserRoom } from './realtime.js';

const MAX_CLIENT_PACKET_BYTES = 4096;

/** A client connects with `auth: { token }`. A refused connection gets the API error code as its message. */
export function createSocketServer(pool: Pool, logger: Logger, dependencies: SessionDependencies): Server {
  // Other instances' events are lost while the adapter is disconnected. This makes each app reconnect and refetch.
  function closeLocalTransports(): void {
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  }

  const socketServer = new Server({
    // HTTP long-polling would need sticky sessions at the load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    adapter: createAdapter(createAdapterPool(pool, closeLocalTransports), {
      errorHandler: (error) => logger.warn({ error }, 'socket fan-out failed'),
    }),
  });

  socketServer.use(async (socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    try {
      const session = await authenticateToken(dependencies, typeof token === 'string' ? token : '');
      await socket.join([getUserRoom(session.userId), getSessionRoom(session.id)]);
      next();
    } catch (error) {
      next(new Error(convertToApiError(error).code));
    }
  });
  return socketServer;
}
