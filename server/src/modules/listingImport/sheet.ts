import { isEqual, maxBy } from 'es-toolkit';

import { normalizeName } from '../../utils/name.js';
import {
  COLUMN_NAMES,
  type ColumnName,
  findColumnName,
  isIgnoredHeading,
  KEY_COLUMN_NAMES,
} from './columns.js';
import { type CsvRecord, parseCsvRecords } from './csvRecords.js';
import { ImportError, type ImportProblem, quoteText } from './importError.js';

export interface Sheet {
  columnIndexByName: Map<ColumnName, number>;
  /** The records below the header. */
  records: CsvRecord[];
  /** Each stage of the import appends to this, so that one run reports every problem. */
  problems: ImportProblem[];
}

interface Header extends CsvRecord {
  delimiter: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_SEARCH_ROWS = 20;
const MIN_HEADER_COLUMN_COUNT = 2;
const TOTAL_LABELS = ['total', 'totals', 'subtotal', 'grandtotal'];
// Excel hides this line, so it has no row number.
const SEPARATOR_LINE_PATTERN = /^"?sep=.*(?:\r\n|\n|\r)/i;

export function addCellProblem(
  sheet: Sheet,
  rowNumber: number,
  columnName: ColumnName,
  problem: string,
): void {
  const columnIndex = sheet.columnIndexByName.get(columnName);
  sheet.problems.push({ rowNumber, columnIndex, message: `${columnName} ${problem}` });
}

export function findCellText(sheet: Sheet, cells: string[], columnName: ColumnName): string | undefined {
  const columnIndex = sheet.columnIndexByName.get(columnName);
  return columnIndex === undefined ? undefined : cells[columnIndex];
}

function countKnownColumns({ cells }: CsvRecord): number {
  return cells.filter(findColumnName).length;
}

/** The header is the row that names the most columns, under whichever delimiter. */
function locateHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, to: MAX_HEADER_SEARCH_ROWS, skip_records_with_error: true };
    return parseCsvRecords(text, options).map((record) => ({ ...record, delimiter }));
  });
  const header = maxBy(candidates, countKnownColumns);
  if (header && countKnownColumns(header) >= MIN_HEADER_COLUMN_COUNT) return header;
  const message = `the header row is missing. Add one with these columns: ${COLUMN_NAMES.join(', ')}`;
  throw new ImportError([{ rowNumber: 1, message }]);
}

function indexColumns({ rowNumber, cells }: Header): Map<ColumnName, number> {
  const columnIndexByName = new Map<ColumnName, number>();
  const problems: ImportProblem[] = [];
  for (const [columnIndex, heading] of cells.entries()) {
    if (heading === '' || isIgnoredHeading(heading)) continue;
    const name = findColumnName(heading);
    if (name && !columnIndexByName.has(name)) {
      columnIndexByName.set(name, columnIndex);
      continue;
    }
    const problem = name
      ? `is a second ${name} column. Keep one of them`
      : `is not a known column. Rename it to Notes to skip it, or to one of: ${COLUMN_NAMES.join(', ')}`;
    problems.push({ rowNumber, columnIndex, message: `${quoteText(heading)} ${problem}` });
  }
  for (const name of KEY_COLUMN_NAMES) {
    if (!columnIndexByName.has(name)) problems.push({ rowNumber, message: `the ${name} column is missing` });
  }
  if (problems.length > 0) throw new ImportError(problems);
  return columnIndexByName;
}

function isTotalsRow(sheet: Sheet, cells: string[]): boolean {
  const hasKey = KEY_COLUMN_NAMES.every((name) => findCellText(sheet, cells, name));
  return !hasKey && TOTAL_LABELS.includes(normalizeName(cells.find(Boolean) ?? ''));
}

export function parseSheet(fileText: string): Sheet {
  const text = fileText.replace(SEPARATOR_LINE_PATTERN, '');
  if (text.trim() === '') throw new ImportError([{ rowNumber: 1, message: 'the file is empty' }]);
  const header = locateHeader(text);
  const sheet: Sheet = { columnIndexByName: indexColumns(header), records: [], problems: [] };

  for (const record of parseCsvRecords(text, { delimiter: header.delimiter })) {
    const { rowNumber, cells } = record;
    if (rowNumber <= header.rowNumber || isEqual(cells, header.cells) || isTotalsRow(sheet, cells)) continue;
    const columnIndex = cells.findIndex((cell, index) => cell !== '' && !header.cells[index]);
    const textWithoutHeading = cells[columnIndex];
    if (textWithoutHeading === undefined) {
      sheet.records.push(record);
      continue;
    }
    const fix = `Add a heading, or put quotation marks around a value that contains ${quoteText(header.delimiter)}`;
    const message = `${quoteText(textWithoutHeading)} has no column heading. ${fix}`;
    sheet.problems.push({ rowNumber, columnIndex, message });
  }
  return sheet;
}
