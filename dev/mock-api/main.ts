import { Server } from 'socket.io';

import { API_PORT } from '../ports';
import { createMockApi } from './createMockApi';
import { MOCK_SIGN_IN_CODE } from './records/auth';
import { addSampleEnquiries, MOCK_OPERATOR_EMAIL } from './records/sampleEnquiries';

const port = Number(process.env.PORT ?? API_PORT);

const { app, records } = createMockApi();
addSampleEnquiries(records);

const httpServer = app.listen(port, (error) => {
  if (error) throw error;
  console.log(`Mock API: http://localhost:${port} (sign-in code ${MOCK_SIGN_IN_CODE})`);
  console.log(`Operator login: ${MOCK_OPERATOR_EMAIL}`);
});

// Accepts the app's socket, which would otherwise retry indefinitely.
new Server({ serveClient: false }).attach(httpServer);
