import type { CalendarDate } from '../calendarDate';
import type { Direction, Item, PartialReturn } from '../item';
import type { CsvField } from './csvFormat';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 100;

export interface CsvRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvColumn {
  index: number;
  header: string;
  /** The first filled cell below the header. */
  example: string;
}

export interface CsvTable {
  headerRow: CsvRow;
  /** False when `headerRow` is only the first row, and may hold an item. */
  isHeaderRecognized: boolean;
  /** True when the headers are those that an export writes. */
  isOwnExport: boolean;
  /** The number of filled rows above `headerRow`. */
  titleRowCount: number;
  columns: CsvColumn[];
  /** The filled rows below `headerRow`. */
  rows: CsvRow[];
}

export type ColumnMapping = Partial<Record<CsvField, number>>;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Detected from the file, and editable by the user. */
export interface ImportOptions {
  mapping: ColumnMapping;
  hasHeader: boolean;
  /** Null until the user chooses one. */
  dateOrder: DateOrder | null;
  /** Applies to a row without a direction. */
  defaultDirection: Direction;
}

export interface ImportSource {
  fileName: string;
  table: CsvTable;
  options: ImportOptions;
}

/** A value that a row does not state, and that the preview therefore announces. */
export type Assumption = 'direction' | 'loanDate' | 'returnDate' | 'currency';

/** A valid row, before it is matched with the stored records. */
export interface ParsedRow extends Pick<
  Item,
  | 'direction'
  | 'title'
  | 'note'
  | 'loanDate'
  | 'dueDate'
  | 'returnedAt'
  | 'amountMinor'
  | 'currency'
  | 'quantity'
> {
  lineNumber: number;
  personName: string;
  phone: string | null;
  /** Empty when the row has no category. */
  categoryName: string;
  partialReturns: Omit<PartialReturn, 'id'>[];
  assumptions: Assumption[];
}

export type RejectionReason =
  | 'missingTitle'
  | 'missingPerson'
  | 'tooLong'
  | 'extraCells'
  | 'invalidDirection'
  | 'invalidDate'
  | 'invalidReturn'
  | 'futureDate'
  | 'beforeLoanDate'
  | 'invalidAmount'
  | 'invalidCurrency'
  | 'invalidQuantity'
  | 'amountWithQuantity'
  | 'invalidPartialReturns'
  | 'excessPartialReturns'
  | 'ambiguousPerson';

export interface RejectedRow {
  lineNumber: number;
  title: string;
  reason: RejectionReason;
  /** The cell at fault, when the reason concerns one. */
  cell?: { field: CsvField; text: string };
}

export type AmbiguousDate = Record<DateOrder, CalendarDate> & {
  lineNumber: number;
  text: string;
};

export interface ParsedFile {
  validRows: ParsedRow[];
  invalidRows: RejectedRow[];
  isOwnExport: boolean;
  /** Null when no date of the file depends on the order. */
  dateChoice: { example: AmbiguousDate; order: DateOrder } | null;
}

/** What importing a `ParsedFile` does to the records that are stored now. */
export interface ImportPreview {
  newRows: ParsedRow[];
  existingRows: ParsedRow[];
  rejectedRows: RejectedRow[];
  /** Added for a Pro user, and replaced with Other for a free user. */
  unknownCategoryNames: string[];
  /** The number of new rows that are in Money only because they have an amount. */
  movedToMoneyCount: number;
  /** True when a new row names Money, but is in Other because it has a quantity. */
  hasMoneyWithQuantity: boolean;
}

export interface ImportSummary {
  addedItemCount: number;
  addedPersonCount: number;
  existingCount: number;
  rejectedCount: number;
}
