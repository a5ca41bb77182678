import type { Server } from 'node:net';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server must listen on a TCP port, but its address is ${address}`);
  }
  return address.port;
}
