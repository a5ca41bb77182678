import type { Server } from 'socket.io';

import type { RealtimeEvents } from './realtime.schemas.js';

/** Reaches a user's open apps on every instance. Call it after the transaction commits. */
export interface Realtime {
  emitToUser<Name extends keyof RealtimeEvents>(
    userId: string,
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
    emitToUser: (userId, name, event) => socketServer.to(getUserRoom(userId)).emit(name, event),
    disconnectSession: (sessionId) => socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true),
    disconnectUser: (userId) => socketServer.in(getUserRoom(userId)).disconnectSockets(true),
  };
}
