import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LocalServer {
  url: string;
  port: number;
  close: () => Promise<void>;
}

export async function listenOnFreePort(handleRequest?: RequestListener): Promise<LocalServer> {
  const server = createServer(handleRequest).listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function close(): Promise<void> {
    if (!server.listening) return;
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://localhost:${port}`, port, close };
}
