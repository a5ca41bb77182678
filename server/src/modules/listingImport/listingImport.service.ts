import { compact, uniq } from 'es-toolkit';

import { insertRows } from '../../db/bulkInsert.js';
import type { Database } from '../../db/database.js';
import { listCityRows } from '../cities/city.repository.js';
import { lockListingImport } from '../listings/listingLocks.js';
import { buildChanges, type Change, isCreation, isUpdate, type ListingChange } from './changes.js';
import { ImportError } from './importError.js';
import {
  getOperatorIdByIdentifier,
  insertDraftSpaces,
  listStoredListings,
  updateRecords,
} from './listingImport.repository.js';
import { createCellSchemas } from './listingImport.schemas.js';
import { validateListing } from './listingValidation.js';
import { formatReport } from './report.js';
import { parseRows } from './rows.js';
import { parseSheet, type Sheet } from './sheet.js';

async function compareWithDatabase(transaction: Database, sheet: Sheet): Promise<ListingChange[]> {
  const cities = await listCityRows(transaction);
  const rows = parseRows(sheet, createCellSchemas(cities, await getOperatorIdByIdentifier(transaction)));
  const operatorIds = uniq(compact(rows.map((row) => row.values.operator)));
  const changes = buildChanges(sheet, rows, await listStoredListings(transaction, operatorIds));
  for (const change of changes) validateListing(sheet, change, cities);
  if (sheet.problems.length > 0) throw new ImportError(sheet.problems);
  return changes;
}

function listNewRecords<Item>(changes: Change<Item>[]): Item[] {
  return changes.filter(isCreation).map((change) => change.after);
}

async function applyChanges(transaction: Database, listingChanges: ListingChange[]): Promise<void> {
  const optionChanges = listingChanges.flatMap((change) => change.optionChanges);
  await insertDraftSpaces(transaction, listNewRecords(listingChanges));
  await updateRecords(transaction, 'spaces', listingChanges.filter(isUpdate));
  await insertRows(transaction, 'planOptions', listNewRecords(optionChanges));
  await updateRecords(transaction, 'planOptions', optionChanges.filter(isUpdate));
}

/** Imports all of `csvText` and returns a report of the changes, or imports none and throws `ImportError`. */
export async function importListings(
  database: Database,
  csvText: string,
  { isDryRun }: { isDryRun: boolean },
): Promise<string> {
  const sheet = parseSheet(csvText);
  return database.transaction().execute(async (transaction) => {
    // Two concurrent imports would both find a listing absent, and both insert it.
    await lockListingImport(transaction);
    const changes = await compareWithDatabase(transaction, sheet);
    if (!isDryRun) await applyChanges(transaction, changes);
    return formatReport(changes, isDryRun);
  });
}
