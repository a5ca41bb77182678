import { API_PORT } from '../ports';
import { createMockApi } from './createMockApi';
import { MOCK_SIGN_IN_CODE } from './records/auth';

const port = Number(process.env.PORT ?? API_PORT);

createMockApi().app.listen(port, (error) => {
  if (error) throw error;
  console.log(`Mock API: http://localhost:${port} (sign-in code ${MOCK_SIGN_IN_CODE})`);
});
