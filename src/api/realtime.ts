import { io, type Socket } from 'socket.io-client';

import { apiClient } from './client';
import type { Schema } from './types';

type RealtimeEvents = Schema<'RealtimeEvents'>;

interface RealtimeConnection {
  socket: Socket<{ [Name in keyof RealtimeEvents]: (event: RealtimeEvents[Name]) => void }>;
  disconnect: () => void;
}

const HANDSHAKE_RETRY_DELAY_MS = 3000;

/** `onTokenRejected` runs when the server refuses or revokes `token`. */
export function connectRealtime(token: string, onTokenRejected: () => void): RealtimeConnection {
  const socket = io(apiClient.getUri(), { auth: { token }, transports: ['websocket'], forceNew: true });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects after a transport failure, but not after the server has refused the handshake.
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.message === 'unauthenticated') onTokenRejected();
    else retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') onTokenRejected();
  });

  function disconnectSocket(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  return { socket, disconnect: disconnectSocket };
}
