import Papa from 'papaparse';
import { AppError } from '../errors';
import { getCell, hasRequiredFields, matchHeaders } from './columnMapping';
import { BASE_FIELDS } from './csvFormat';
import {
  MAX_COLUMN_COUNT,
  type CsvColumn,
  type CsvRow,
  type CsvTable,
} from './importModel';
import type { Vocabulary } from './vocabulary';

const DELIMITERS = [',', ';', '\t'];
const MIN_COLUMN_COUNT = 2;
const HEADER_SEARCH_ROW_COUNT = 20;
const DELIMITER_SAMPLE_LENGTH = 32 * 1024;

function hasEnoughCells(cells: string[]): boolean {
  return cells.filter(cell => cell !== '').length >= MIN_COLUMN_COUNT;
}

/**
 * Returns the index of the first row with the most known headers, or -1 when no row has
 * enough. Values such as "Lent" or "Money" are headers too, so a row that names the
 * required fields excludes those that do not.
 */
function findHeaderIndex(rows: string[][], vocabulary: Vocabulary): number {
  const mappings = rows.map(cells => matchHeaders(cells, vocabulary));
  const hasCompleteMapping = mappings.some(hasRequiredFields);
  const matchCounts = mappings.map(mapping =>
    hasCompleteMapping && !hasRequiredFields(mapping)
      ? 0
      : Object.keys(mapping).length,
  );
  return matchCounts.indexOf(Math.max(MIN_COLUMN_COUNT, ...matchCounts));
}

/** Papa's own detection compares row lengths, which a title above the header defeats. */
export function detectDelimiter(text: string, vocabulary: Vocabulary): string {
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: Papa.parse<string[]>(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    })
      .data.slice(0, HEADER_SEARCH_ROW_COUNT)
      .filter(hasEnoughCells),
  }));
  const bestSample =
    samples.find(({ rows }) => findHeaderIndex(rows, vocabulary) >= 0) ??
    samples.reduce((best, sample) =>
      sample.rows.length > best.rows.length ? sample : best,
    );
  return bestSample.delimiter;
}

/** Lists the columns that have a header or a value. */
function listColumns(headerRow: CsvRow, rows: CsvRow[]): CsvColumn[] {
  const examples: string[] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      examples[index] ||= cell;
    });
  }
  return headerRow.cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((header, index) => ({ index, header, example: examples[index] ?? '' }))
    .filter(({ header, example }) => header !== '' || example !== '');
}

/** Drops repetitions of `headerRow`. A changed one starts a table whose columns mean something else. */
function removeRepeatedHeaders(
  headerRow: CsvRow,
  rows: CsvRow[],
  vocabulary: Vocabulary,
): CsvRow[] {
  const mapping = matchHeaders(headerRow.cells, vocabulary);
  const titleHeader = getCell(headerRow, mapping, 'title');
  const laterHeaderRows = new Set(
    rows.filter(
      row =>
        titleHeader !== '' &&
        getCell(row, mapping, 'title') === titleHeader &&
        hasRequiredFields(matchHeaders(row.cells, vocabulary)),
    ),
  );
  for (const { cells, lineNumber } of laterHeaderRows) {
    if (cells.join() !== headerRow.cells.join()) {
      throw new AppError(
        'csvSeveralTables',
        `line ${lineNumber} is a second header row`,
        { lineNumber },
      );
    }
  }
  return rows.filter(row => !laterHeaderRows.has(row));
}

/** `fileRows` are the filled rows of a file. */
export function buildTable(
  fileRows: CsvRow[],
  vocabulary: Vocabulary,
): CsvTable {
  const leadingRows = fileRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => row.cells);
  const recognizedIndex = findHeaderIndex(leadingRows, vocabulary);
  const isHeaderRecognized = recognizedIndex >= 0;
  const headerIndex = isHeaderRecognized
    ? recognizedIndex
    : leadingRows.findIndex(hasEnoughCells);
  const headerRow = fileRows[headerIndex];
  const rows = fileRows.slice(headerIndex + 1);
  if (rows.length === 0) {
    throw new AppError('csvNoRows', 'file has 0 data rows, expected >= 1');
  }
  if (headerRow === undefined) {
    throw new AppError(
      'csvTooFewColumns',
      `no leading row has ${MIN_COLUMN_COUNT} filled cells`,
    );
  }
  const isOwnExport = BASE_FIELDS.every(field =>
    headerRow.cells.includes(field),
  );
  return {
    headerRow,
    isHeaderRecognized,
    isOwnExport,
    titleRowCount: headerIndex,
    columns: listColumns(headerRow, rows),
    rows: isOwnExport
      ? rows
      : removeRepeatedHeaders(headerRow, rows, vocabulary),
  };
}
