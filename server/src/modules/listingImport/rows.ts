import { memoize } from 'es-toolkit';

import type { Plan } from '../../db/schema.js';
import { COLUMN_NAMES, type ColumnName } from './columns.js';
import { quoteText } from './importError.js';
import { type CellSchemas, type RowValues, splitCellText } from './listingImport.schemas.js';
import { addCellProblem, type Sheet } from './sheet.js';

export interface ImportRow {
  rowNumber: number;
  /** The cells that are not blank. */
  texts: Partial<Record<ColumnName, string>>;
  /** The cells that are valid. */
  values: Partial<RowValues>;
}

type CellReader = (row: ImportRow, cells: string[]) => void;

const BLANK_CELL_PATTERN = /^(?:\p{Pd}*|n\/?a|null)$/iu;
const FORMULA_ERROR_PATTERN = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|ERROR|SPILL)!|#+)$/;
// A spreadsheet saves only the digits that it shows: 919876543210 becomes 9.19877E+11.
const ROUNDED_NUMBER_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
const PRICE_PERIOD_PATTERN_BY_PLAN: Record<Plan, RegExp> = {
  day: /(?:\/|per)\s?day$/i,
  monthly: /(?:(?:\/|per)\s?(?:month|mo)|p\.?m)\.?$/i,
};

function findSpreadsheetProblem(text: string): string | undefined {
  if (FORMULA_ERROR_PATTERN.test(text)) return 'is a formula error. Type the value instead';
  if (!ROUNDED_NUMBER_PATTERN.test(text)) return undefined;
  return 'was rounded by the spreadsheet. Format the column as text and type the value again';
}

/** Reduces "₹8,500/month" to its amount, when the period is that of the row's plan. */
function removePricePeriod(text: string, plan: Plan | undefined): string {
  return plan ? text.replace(PRICE_PERIOD_PATTERN_BY_PLAN[plan], '') : text;
}

function createCellReader(
  sheet: Sheet,
  schemas: CellSchemas,
  name: ColumnName,
  columnIndex: number,
): CellReader {
  // Most columns repeat a few texts on every row.
  const parseText = memoize((text: string) => schemas[name].safeParse(text));

  return (row, cells) => {
    const text = cells[columnIndex] ?? '';
    if (BLANK_CELL_PATTERN.test(text)) return;
    row.texts[name] = text;
    const spreadsheetProblem = findSpreadsheetProblem(text);
    if (spreadsheetProblem) {
      addCellProblem(sheet, row.rowNumber, name, `${quoteText(text)} ${spreadsheetProblem}`);
      return;
    }
    const result = parseText(name === 'priceInr' ? removePricePeriod(text, row.values.plan) : text);
    if (result.success) {
      Object.assign(row.values, { [name]: result.data });
      return;
    }
    const itemTexts = splitCellText(name, text);
    for (const { path, message } of result.error.issues) {
      const invalidText = itemTexts[Number(path[0])] ?? text;
      addCellProblem(sheet, row.rowNumber, name, `${quoteText(invalidText)} ${message}`);
    }
  };
}

export function parseRows(sheet: Sheet, schemas: CellSchemas): ImportRow[] {
  // In this order, a row's plan is read before its price.
  const cellReaders = COLUMN_NAMES.flatMap((name) => {
    const columnIndex = sheet.columnIndexByName.get(name);
    return columnIndex === undefined ? [] : createCellReader(sheet, schemas, name, columnIndex);
  });
  return sheet.records.map(({ rowNumber, cells }) => {
    const row: ImportRow = { rowNumber, texts: {}, values: {} };
    for (const readCell of cellReaders) readCell(row, cells);
    return row;
  });
}
