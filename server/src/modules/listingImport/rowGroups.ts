import { isEqual } from 'es-toolkit';

import type { ColumnName } from './columns.js';
import { quoteText } from './importError.js';
import type { RowValues } from './listingImport.schemas.js';
import type { ImportRow } from './rows.js';
import { addCellProblem, type Sheet } from './sheet.js';

/** The rows that describe one listing or one plan option. */
export type RowGroup = [ImportRow, ...ImportRow[]];

type KeyColumnName = 'operator' | 'listingCode' | 'plan' | 'label';

export function hasValues<Name extends ColumnName>(
  values: Partial<RowValues>,
  names: readonly Name[],
): values is Partial<RowValues> & Pick<RowValues, Name> {
  return names.every((name) => values[name] !== undefined);
}

/** Keys ignore letter case. */
export function buildKey(values: Partial<RowValues>, keyNames: readonly KeyColumnName[]): string {
  return JSON.stringify(keyNames.map((name) => values[name]?.toLowerCase()));
}

/** Reports each of `names` that is blank in every row of the group. */
export function reportBlankCells(
  sheet: Sheet,
  rows: RowGroup,
  names: readonly ColumnName[],
  problem: string,
): void {
  for (const name of names) {
    if (rows.some((row) => row.texts[name])) continue;
    const cause = sheet.columnIndexByName.has(name) ? '' : `, but the file has no ${name} column`;
    addCellProblem(sheet, rows[0].rowNumber, name, problem + cause);
  }
}

/** Omits each row whose key is blank or invalid, which is a reported problem. */
export function groupRows(
  sheet: Sheet,
  rows: ImportRow[],
  keyNames: readonly KeyColumnName[],
): Map<string, RowGroup> {
  const groupByKey = new Map<string, RowGroup>();
  for (const row of rows) {
    reportBlankCells(sheet, [row], keyNames, 'is required');
    if (!hasValues(row.values, keyNames)) continue;
    const key = buildKey(row.values, keyNames);
    const group = groupByKey.get(key);
    if (group) group.push(row);
    else groupByKey.set(key, [row]);
  }
  return groupByKey;
}

/** Takes each column's value from the rows that give one, and reports the rows that disagree. */
export function mergeRows(sheet: Sheet, rows: RowGroup, names: readonly ColumnName[]): Partial<RowValues> {
  const mergedValues: Partial<RowValues> = {};
  for (const name of names) {
    const [firstRow, ...otherRows] = rows.filter((row) => row.values[name] !== undefined);
    if (!firstRow) continue;
    Object.assign(mergedValues, { [name]: firstRow.values[name] });
    for (const row of otherRows) {
      if (isEqual(row.values[name], firstRow.values[name])) continue;
      const [text, firstText] = [row, firstRow].map(({ texts }) => quoteText(texts[name] ?? ''));
      const problem = `${text} disagrees with ${firstText} in row ${firstRow.rowNumber}`;
      addCellProblem(sheet, row.rowNumber, name, `${problem}. Make them equal or leave one blank`);
    }
  }
  return mergedValues;
}
