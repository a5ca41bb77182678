import { sortBy } from 'es-toolkit';

import { getColumnLetters } from './columns.js';

export interface ImportProblem {
  /** As a spreadsheet numbers it, which counts a cell with line breaks as one row. */
  rowNumber: number;
  /** Absent when the problem is with the whole row, or with a column that the file lacks. */
  columnIndex?: number;
  message: string;
}

const MAX_QUOTED_LENGTH = 80;

export function quoteText(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

function formatProblem({ rowNumber, columnIndex, message }: ImportProblem): string {
  if (columnIndex === undefined) return `Row ${rowNumber}: ${message}`;
  return `Row ${rowNumber}, column ${getColumnLetters(columnIndex)}: ${message}`;
}

/** Its message has one line per problem, in the file's order. */
export class ImportError extends Error {
  override name = 'ImportError';

  constructor(problems: ImportProblem[]) {
    const lines = sortBy(problems, ['rowNumber', ({ columnIndex = -1 }) => columnIndex]).map(formatProblem);
    super([...lines, `Nothing was imported. Errors: ${problems.length}.`].join('\n'));
  }
}
