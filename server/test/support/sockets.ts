import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { baseUrl } from './testServer.js';

/** Connects as `user` until the test ends. `events` collects each event received as `{ name, payload }`. */
export async function connectSocket(user, serverUrl = baseUrl) {
  const socket = io(serverUrl, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events };
}
