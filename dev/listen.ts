import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

interface LocalServer {
  httpServer: Server;
  url: string;
  port: number;
  close: () => Promise<void>;
}

export async function listenOnFreePort(handleRequest?: RequestListener): Promise<LocalServer> {
  const server = createServer(handleRequest).listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  async function closeServer(): Promise<void> {
    if (!server.listening) return;
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { httpServer: server, url: `http://localhost:${port}`, port, close: closeServer };
}
