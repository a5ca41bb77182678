import type { Database } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/apiError.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { hashToken } from '../../utils/hash.js';
import type { Session } from '../auth/session.repository.js';
import { buildNotificationText } from '../notifications/notificationText.js';
import { deleteSupersededDevices, upsertDevice } from './device.repository.js';
import { deletePush, listPendingPushes, type PendingPush } from './push.repository.js';
import type { DeviceRegistration, Push, PushListQuery } from './push.schemas.js';

export function registerDevice(
  database: Database,
  session: Session,
  { token, platform }: DeviceRegistration,
): Promise<void> {
  const device = { userId: session.userId, sessionId: session.id, tokenHash: hashToken(token), platform };
  return database.transaction().execute(async (transaction) => {
    // An upsert resolves conflicts on one unique index only, so this lock covers the index on session_id.
    await acquireTransactionLock(transaction, `device:${session.id}`);
    await deleteSupersededDevices(transaction, device);
    await upsertDevice(transaction, device);
  });
}

function buildPush(pendingPush: PendingPush): Push {
  const { id, enquiryId, event, body } = pendingPush;
  const { title, summary } = buildNotificationText(pendingPush);
  return { id, enquiryId, title, body: event === 'message' ? body : summary };
}

export async function listPushes(
  { database, clock }: Dependencies,
  sessionId: string,
  query: PushListQuery,
): Promise<Page<Push>> {
  const pendingPushes = await listPendingPushes(database, sessionId, query, clock.getNow());
  const { items, nextCursor } = buildPage(pendingPushes, query.limit, (push) => push.ordinal);
  return { items: items.map(buildPush), nextCursor };
}

export async function acknowledgePush(database: Database, sessionId: string, pushId: string): Promise<void> {
  const isDeleted = await deletePush(database, sessionId, pushId);
  if (!isDeleted) throw createNotFoundError('push', pushId);
}
