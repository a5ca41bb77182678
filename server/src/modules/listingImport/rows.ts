import { mapValues, memoize } from 'es-toolkit';
import type { z } from 'zod';

import type { Plan } from '../../db/schema.js';
import { COLUMN_NAMES, type ColumnName } from './columns.js';
import type { CsvRecord } from './csvRecords.js';
import { quoteText } from './importError.js';
import { type CellSchemas, type RowValues, splitCellText } from './listingImport.schemas.js';
import { addCellProblem, findCellText, type Sheet } from './sheet.js';

export interface ImportRow {
  rowNumber: number;
  /** The cells that are not blank. */
  texts: Partial<Record<ColumnName, string>>;
  /** The cells that are valid. */
  values: Partial<RowValues>;
}

type CellParser = (text: string) => z.ZodSafeParseResult<unknown>;
type CellResult = { value: unknown } | { problems: string[] };

// A formula that joins blank cells leaves only its separators, which must not clear a list.
const BLANK_CELL_PATTERN = /^(?:[\p{Pd}\s,;|•]+|n\/?a|null)$/iu;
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
  return 'is in scientific notation, which can drop digits. Format the column as text and retype it';
}

/** Reduces "₹8,500/month" to its amount, when the period is that of the row's plan. */
function removePricePeriod(text: string, plan: Plan | undefined): string {
  return plan ? text.replace(PRICE_PERIOD_PATTERN_BY_PLAN[plan], '') : text;
}

function parseCell(name: ColumnName, text: string, parseText: CellParser, plan?: Plan): CellResult {
  const spreadsheetProblem = findSpreadsheetProblem(text);
  if (spreadsheetProblem) return { problems: [`${quoteText(text)} ${spreadsheetProblem}`] };

  const result = parseText(name === 'priceInr' ? removePricePeriod(text, plan) : text);
  if (result.success) return { value: result.data };

  const itemTexts = splitCellText(name, text);
  const problems = result.error.issues.map(({ path: [itemIndex], message }) => {
    const invalidText = itemTexts[Number(itemIndex)] ?? text;
    return `${quoteText(invalidText)} ${message}`;
  });
  return { problems };
}

function parseRow(
  sheet: Sheet,
  parsers: Record<ColumnName, CellParser>,
  { rowNumber, cells }: CsvRecord,
): ImportRow {
  const row: ImportRow = { rowNumber, texts: {}, values: {} };
  // COLUMN_NAMES lists plan before priceInr, which depends on it.
  for (const name of COLUMN_NAMES) {
    const text = findCellText(sheet, cells, name);
    if (!text || BLANK_CELL_PATTERN.test(text)) continue;

    row.texts[name] = text;
    const result = parseCell(name, text, parsers[name], row.values.plan);
    if ('value' in result) Object.assign(row.values, { [name]: result.value });
    else result.problems.forEach((problem) => addCellProblem(sheet, rowNumber, name, problem));
  }
  return row;
}

export function parseRows(sheet: Sheet, schemas: CellSchemas): ImportRow[] {
  // Most columns repeat a few texts on every row.
  const parsers = mapValues(schemas, (schema) => memoize((text: string) => schema.safeParse(text)));
  return sheet.records.map((record) => parseRow(sheet, parsers, record));
}
