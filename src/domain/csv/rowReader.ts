import type { CalendarDate, Instant } from '../calendarDate';
import type { DecimalSeparator } from '../money';
import { getCell } from './columnMapping';
import type { CsvField } from './csvFormat';
import type {
  Assumption,
  CsvRow,
  ImportOptions,
  RejectionReason,
} from './importModel';
import type { Vocabulary } from './vocabulary';

const BLANK_PLACEHOLDER = /^(?:[-–—?]+|#?n\/?a|none|null|tbd)$/i;

/** What the rows of one file have in common. */
export interface RowContext {
  options: ImportOptions;
  columnCount: number;
  vocabulary: Vocabulary;
  today: CalendarDate;
  deviceCurrency: string;
  /** The code or symbol in the header of the amount column, or an empty string. */
  headerCurrencyLabel: string;
  decimalSeparator: DecimalSeparator;
  parseDate(text: string): CalendarDate | null;
  parsePhone(text: string): string | null;
  toReturnInstant(date: CalendarDate): Instant;
}

/** The state of parsing one row. */
export interface RowReader {
  row: CsvRow;
  context: RowContext;
  assumptions: Assumption[];
}

/** Rejects one row; the import continues with the next. */
export class RowError extends Error {
  readonly reason: RejectionReason;
  readonly field: CsvField | undefined;

  constructor(reason: RejectionReason, field?: CsvField) {
    super(`${field ?? 'row'} is rejected with reason ${reason}`);
    this.name = 'RowError';
    this.reason = reason;
    this.field = field;
  }
}

export function readText({ row, context }: RowReader, field: CsvField): string {
  return getCell(row, context.options.mapping, field);
}

/** Reads a cell that is not free text, in which a placeholder such as "n/a" means blank. */
export function readValue(reader: RowReader, field: CsvField): string {
  const text = readText(reader, field);
  return BLANK_PLACEHOLDER.test(text) ? '' : text;
}
