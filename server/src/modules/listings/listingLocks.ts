import type { Database } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';

export function lockListingImport(transaction: Database): Promise<void> {
  return acquireTransactionLock(transaction, 'listing-import');
}

/** Keeps a deletion from running between an upload's file writes and its commit. */
export function lockPhotoFiles(transaction: Database): Promise<void> {
  return acquireTransactionLock(transaction, 'photo-files');
}
