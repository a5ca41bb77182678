import path from 'node:path';
import { parseArgs } from 'node:util';

import { createDatabase } from '../db/database.js';
import { assertDatabaseIsMigrated } from '../db/migrations.js';
import { readImportFile } from '../modules/listingImport/importFile.js';
import { importListings } from '../modules/listingImport/listingImport.service.js';
import { runDatabaseCommand } from './databaseCommand.js';

runDatabaseCommand(async (pool) => {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [fileName] = positionals;
  if (!fileName || positionals.length > 1) {
    throw new Error('Usage: npm run import:listings --prefix server -- FILE [--dry-run]');
  }

  // npm runs a script in the package's directory, and keeps the caller's directory in INIT_CWD.
  const csvText = await readImportFile(path.resolve(process.env.INIT_CWD ?? '', fileName));
  // npm takes a --dry-run that is not after "--" as its own option, and passes it only in the environment.
  const isDryRun = values['dry-run'] ?? process.env.npm_config_dry_run === 'true';
  await assertDatabaseIsMigrated(pool);
  console.log(await importListings(createDatabase(pool), csvText, { isDryRun }));
});
