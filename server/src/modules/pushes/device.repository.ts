import type { Database } from '../../db/database.js';
import type { DevicePlatform } from '../../db/schema.js';

interface NewDevice {
  userId: string;
  sessionId: string;
  tokenHash: string;
  platform: DevicePlatform;
}

/** Deletes this token's device in another account and this session's previous device, with their pushes. */
export async function deleteSupersededDevices(
  database: Database,
  { userId, sessionId, tokenHash }: NewDevice,
): Promise<void> {
  await database
    .deleteFrom('devices')
    .where('tokenHash', '=', tokenHash)
    .where('userId', '!=', userId)
    .execute();
  await database
    .deleteFrom('devices')
    .where('sessionId', '=', sessionId)
    .where('tokenHash', '!=', tokenHash)
    .execute();
}

export async function upsertDevice(database: Database, device: NewDevice): Promise<void> {
  await database
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet(device))
    .execute();
}
