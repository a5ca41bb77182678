import { migrateDatabase } from '../db/migrations.js';
import { runDatabaseCommand } from './databaseCommand.js';

runDatabaseCommand(async (pool) => {
  const appliedNames = await migrateDatabase(pool);
  console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'The database is up to date');
});
