import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { config } from './testServer.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs a file of src/commands as npm does for a caller in the repository's root. */
export function runCommand(commandName, commandArguments, environment = {}) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/commands/${commandName}.ts`, ...commandArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: config.databaseUrl, INIT_CWD: path.dirname(SERVER_DIRECTORY), ...environment },
    },
  );
}
