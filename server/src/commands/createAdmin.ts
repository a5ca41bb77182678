import { z } from 'zod';

import { createDatabase } from '../db/database.js';
import { assertDatabaseIsMigrated } from '../db/migrations.js';
import { emailSchema } from '../http/common.schemas.js';
import { insertAdmin } from '../modules/admins/admin.repository.js';
import { runDatabaseCommand } from './databaseCommand.js';

function parseEmailArgument(commandArguments: string[]): string {
  const result = z.tuple([emailSchema]).safeParse(commandArguments);
  if (result.success) return result.data[0];
  throw new Error(
    `expected one e-mail address, received "${commandArguments.join(' ')}"\nUsage: npm run create-admin --prefix server -- EMAIL`,
  );
}

runDatabaseCommand(async (pool) => {
  const email = parseEmailArgument(process.argv.slice(2));
  await assertDatabaseIsMigrated(pool);
  const isNew = await insertAdmin(createDatabase(pool), email);
  console.log(
    isNew ? `Created admin ${email}, who can now sign in at /admin` : `${email} is already an admin`,
  );
});
