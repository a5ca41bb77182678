import type { Database } from '../../src/db/database.js';
import { insertAdmin } from '../../src/modules/admins/admin.repository.js';

const TEST_ADMIN_EMAIL = 'admin@example.com';

export async function seedTestAdmin(database: Database): Promise<void> {
  await insertAdmin(database, TEST_ADMIN_EMAIL);
}
