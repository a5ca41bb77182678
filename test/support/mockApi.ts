import { Server } from 'socket.io';

import { listenOnFreePort } from '../../dev/listen';
import { createMockApi, type RouteKey } from '../../dev/mock-api/createMockApi';
import { MockApiError } from '../../dev/mock-api/errors';

async function createTestApi() {
  const { app, records, requests, overrideRoute } = createMockApi();
  const { httpServer, url, close: closeHttpServer } = await listenOnFreePort(app);
  const socketServer = new Server(httpServer, { serveClient: false });

  return {
    url,
    records,
    overrideRoute,
    socketServer,

    async close() {
      // The HTTP server does not close connections that were upgraded to WebSockets.
      socketServer.engine.close();
      await closeHttpServer();
    },

    listRequests: (route: RouteKey) => requests.filter(({ method, path }) => `${method} ${path}` === route),

    stubResponse: (route: RouteKey, body: unknown) =>
      overrideRoute(route, (_request, response) => response.json(body)),

    stubError: (route: RouteKey, ...errorArguments: ConstructorParameters<typeof MockApiError>) =>
      overrideRoute(route, () => {
        throw new MockApiError(...errorArguments);
      }),

    dropConnection: (route: RouteKey) => overrideRoute(route, (request) => request.socket.destroy()),

    /** Keeps requests to `route` pending until the returned function is called. */
    deferResponse(route: RouteKey) {
      const pendingHandlers: (() => void)[] = [];
      const restoreRoute = overrideRoute(route, (_request, _response, next) => pendingHandlers.push(next));
      return () => {
        restoreRoute();
        for (const continueRequest of pendingHandlers) continueRequest();
      };
    },

    expireSessions() {
      records.sessions = [];
    },
  };
}

/** The current test's own mock API. */
export let mockApi: Awaited<ReturnType<typeof createTestApi>>;

export async function startMockApi() {
  mockApi = await createTestApi();
}
