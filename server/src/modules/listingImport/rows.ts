import { memoize } from 'es-toolkit';

import type { ColumnName } from './columns.js';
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
    if (FORMULA_ERROR_PATTERN.test(text)) {
      addCellProblem(
        sheet,
        row.rowNumber,
        name,
        `${quoteText(text)} is a formula error. Type the value instead`,
      );
      return;
    }
    const result = parseText(text);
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
  const cellReaders = [...sheet.columnIndexByName].map(([name, columnIndex]) =>
    createCellReader(sheet, schemas, name, columnIndex),
  );
  return sheet.records.map(({ rowNumber, cells }) => {
    const row: ImportRow = { rowNumber, texts: {}, values: {} };
    for (const readCell of cellReaders) readCell(row, cells);
    return row;
  });
}
