import { Server } from 'socket.io';

import { API_PORT } from '../ports';
import { createMockApi } from './createMockApi';
import { MOCK_SIGN_IN_CODE } from './records/auth';

const port = Number(process.env.PORT ?? API_PORT);

const httpServer = createMockApi().app.listen(port, (error) => {
  if (error) throw error;
  console.log(`Mock API: http://localhost:${port} (sign-in code ${MOCK_SIGN_IN_CODE})`);
});

// Accepts the app's socket, which would otherwise retry indefinitely.
new Server({ serveClient: false }).attach(httpServer);
