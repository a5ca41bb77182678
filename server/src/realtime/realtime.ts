import type { Server } from 'socket.io';

import type { RealtimeEvents } from './realtime.schemas.js';

/** Reaches a user's open apps on every instance. Call it after the transaction commits. */
export interface Realtime {
  emitToUsers<Name extends keyof RealtimeEvents>(
    userIds: string[],
    name: Name,
    event: RealtimeEvents[Name],
  ): void;
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createRealtime(socketServer: Server): Realtime {
  return {
    emitToUsers(userIds, name, event): void {
      // Socket.IO treats an empty list of rooms as every socket.
      if (userIds.length > 0) socketServer.to(userIds.map(getUserRoom)).emit(name, event);
    },
    disconnectSession: (sessionId) => socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true),
    disconnectUser: (userId) => socketServer.in(getUserRoom(userId)).disconnectSockets(true),
  };
}
