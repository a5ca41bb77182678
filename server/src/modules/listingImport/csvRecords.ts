import { CsvError, type Options, parse } from 'csv-parse/sync';

import { ImportError } from './importError.js';

export interface CsvRecord {
  rowNumber: number;
  cells: string[];
}

// Zero-width spaces and direction marks, which arrive with pasted text. Indic scripts need the joiners.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function cleanCellText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').normalize().trim();
}

/** Returns the records that have a letter or a digit, with their cells trimmed. */
export function parseCsvRecords(text: string, options: Options): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record(rawCells, context) {
        const cells = rawCells.map(cleanCellText);
        const hasContent = cells.some((cell) => ALPHANUMERIC_PATTERN.test(cell));
        if (hasContent) records.push({ rowNumber: context.records + context.empty_lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    const message = 'a quotation mark (") is not closed. Close it or remove it';
    throw new ImportError([{ rowNumber, message }]);
  }
  return records;
}
