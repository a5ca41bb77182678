import { formatInr } from '../../utils/currency.js';
import { type Change, isCreation, isUpdate, type ListingChange, type OptionRecord } from './changes.js';
import { COLUMN_NAMES } from './columns.js';
import type { RowValues } from './listingImport.schemas.js';

function indentLine(line: string): string {
  return `  ${line}`;
}

function formatUpdatedValues({ before, updatedValues }: Change<Partial<RowValues>>): string[] {
  return COLUMN_NAMES.filter((name) => name in updatedValues).map(
    (name) => `${name}: ${JSON.stringify(before?.[name])} -> ${JSON.stringify(updatedValues[name])}`,
  );
}

function formatOptionChange(change: Change<OptionRecord>): string[] {
  const { plan, label, seats, priceInr, gstIncluded } = change.after;
  const title = `${plan} option ${JSON.stringify(label)}`;
  if (isUpdate(change)) return [`Updated ${title}`, ...formatUpdatedValues(change).map(indentLine)];

  const gstText = gstIncluded ? 'with GST' : '+ GST';
  return [`New ${title}: ${formatInr(priceInr)} ${gstText}, seats ${seats}`];
}

function formatListingChange(change: ListingChange): string[] {
  const { listingCode, name, type, city } = change.after;
  const action = isCreation(change) ? 'New draft' : 'Updated';
  const details = [...formatUpdatedValues(change), ...change.optionChanges.flatMap(formatOptionChange)];
  return [
    `${action} ${listingCode} of ${change.firstRow.texts.operator}: ${JSON.stringify(name)}, ${type} in ${city}`,
    ...details.map(indentLine),
  ];
}

function formatCounts(changes: Change<unknown>[]): string {
  const creationCount = changes.filter(isCreation).length;
  return `${creationCount} new, ${changes.length - creationCount} updated`;
}

export function formatReport(changes: ListingChange[], isDryRun: boolean): string {
  const listingChanges = changes.filter(
    (change) => isCreation(change) || isUpdate(change) || change.optionChanges.length > 0,
  );
  const lines = [
    ...listingChanges.flatMap(formatListingChange),
    `Listings: ${formatCounts(listingChanges)}, ${changes.length - listingChanges.length} unchanged.`,
    `Plan options: ${formatCounts(listingChanges.flatMap((change) => change.optionChanges))}.`,
  ];
  if (isDryRun) lines.push('Dry run: nothing was saved.');
  return lines.join('\n');
}
