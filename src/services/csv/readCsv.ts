import Papa from 'papaparse';
import { detectOptions } from '../../domain/csv/columnMapping';
import { unescapeFormula } from '../../domain/csv/csvFormat';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type CsvRow,
  type ImportSource,
} from '../../domain/csv/importModel';
import { buildTable, detectDelimiter } from '../../domain/csv/table';
import { AppError } from '../../domain/errors';
import type { Dependencies } from '../../types/dependencies';
import type { PickedDocument } from '../../types/files';
import type { Task } from '../../types/task';
import { readPickedDocument } from '../files/pickedDocument';
import { reportProgress } from '../progress';
import { buildVocabulary } from './buildVocabulary';

const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const CHUNK_LENGTH = 128 * 1024;

function assertFileSize(byteCount: number): void {
  if (byteCount === 0) {
    throw new AppError('csvNoRows', 'byteCount is 0, expected >= 1');
  }
  if (byteCount > MAX_BYTE_COUNT) {
    throw new AppError(
      'csvFileTooLarge',
      `byteCount is ${byteCount}, expected <= ${MAX_BYTE_COUNT}`,
      { limit: MAX_FILE_MEGABYTES },
    );
  }
}

function assertTableSize(rowIndex: number, cells: string[]): void {
  if (rowIndex > MAX_ROW_COUNT) {
    throw new AppError(
      'csvTooManyRows',
      `rowIndex is ${rowIndex}, expected <= ${MAX_ROW_COUNT}`,
      { limit: MAX_ROW_COUNT },
    );
  }
  if (cells.slice(MAX_COLUMN_COUNT).some(cell => cell !== '')) {
    throw new AppError(
      'csvTooManyColumns',
      `row has ${cells.length} cells, expected <= ${MAX_COLUMN_COUNT}`,
      { limit: MAX_COLUMN_COUNT },
    );
  }
}

function decodeText(bytes: Uint8Array): string {
  // NUL is valid UTF-8, but occurs only in UTF-16 text and binary files.
  if (bytes.includes(0)) {
    throw new AppError('csvNotUtf8', 'file contains a NUL byte');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError('csvNotUtf8', `decoding failed: ${String(error)}`);
  }
}

/** Resolves to the filled rows of `text`, whose line ends must be LF. */
function splitRows(
  text: string,
  delimiter: string,
  task: Task,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let lineNumber = 1;

  async function addChunk({
    data,
    errors,
    meta,
  }: Papa.ParseResult<string[]>): Promise<void> {
    // Papa parses an unfinished row again with every chunk, which takes quadratic time.
    if (data.length === 0 && text.length > CHUNK_LENGTH) {
      throw new AppError(
        'csvRowTooLong',
        `row at line ${lineNumber} exceeds ${CHUNK_LENGTH} characters`,
        { lineNumber },
      );
    }
    data.forEach((rawCells, index) => {
      // After an unbalanced quote, the boundaries of all later rows are unknown.
      if (errors[0]?.row === index) {
        throw new AppError(
          'csvInvalidQuote',
          `${errors[0].code} at line ${lineNumber}`,
          { lineNumber },
        );
      }
      const rowText = rawCells.join('');
      if (rowText.trim() !== '') {
        const cells = rawCells.map(cell => unescapeFormula(cell.trim()));
        assertTableSize(rows.length, cells);
        rows.push({ lineNumber, cells });
      }
      lineNumber += rowText.split('\n').length;
    });
    await reportProgress(task, meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export async function readCsv(
  dependencies: Dependencies,
  { document, task }: { document: PickedDocument; task: Task },
): Promise<ImportSource> {
  if (document.byteCount !== null) {
    assertFileSize(document.byteCount);
  }
  const bytes = await readPickedDocument(
    dependencies,
    document,
    (cachePath, byteCount) => {
      assertFileSize(byteCount);
      return dependencies.cacheFiles.readBytes(cachePath, 0, byteCount);
    },
  );
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const vocabulary = buildVocabulary();
  const rows = await splitRows(text, detectDelimiter(text, vocabulary), task);
  const table = buildTable(rows, vocabulary);
  return {
    fileName: document.name,
    table,
    options: detectOptions(table, vocabulary),
  };
}
