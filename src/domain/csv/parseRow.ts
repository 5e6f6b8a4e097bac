import { categoryNameSchema } from '../category';
import {
  isDueDateValid,
  noteSchema,
  titleSchema,
  type Direction,
} from '../item';
import { personNameSchema, phoneSchema } from '../person';
import type { CsvRow, ParsedRow, RejectedRow } from './importModel';
import {
  assertPartialReturnDatesAllowed,
  isReturnBeforeLoan,
  readDate,
  readLoanDate,
  readReturn,
} from './rowDates';
import { readFigures } from './rowFigures';
import {
  readText,
  readValue,
  RowError,
  type RowContext,
  type RowReader,
} from './rowReader';
import { toKeyword } from './vocabulary';

const TEXT_SCHEMAS = {
  title: titleSchema,
  person: personNameSchema,
  phone: phoneSchema,
  category: categoryNameSchema,
  note: noteSchema,
};

function readValidText(
  reader: RowReader,
  field: keyof typeof TEXT_SCHEMAS,
): string {
  const text = readText(reader, field);
  if (text !== '' && !TEXT_SCHEMAS[field].safeParse(text).success) {
    throw new RowError('tooLong', field);
  }
  return text;
}

function readPhone(reader: RowReader): string | null {
  return readValue(reader, 'phone') === ''
    ? null
    : reader.context.parsePhone(readValidText(reader, 'phone'));
}

function readDirection(reader: RowReader): Direction {
  const { options, vocabulary } = reader.context;
  const text = readValue(reader, 'direction');
  if (text === '') {
    reader.assumptions.push('direction');
    return options.defaultDirection;
  }
  const direction = vocabulary.directionByWord.get(toKeyword(text));
  if (direction === undefined) {
    throw new RowError('invalidDirection', 'direction');
  }
  return direction;
}

function assertRowShape(reader: RowReader): void {
  // An unquoted delimiter in a cell shifts every later cell into the wrong column.
  if (
    reader.row.cells.slice(reader.context.columnCount).some(cell => cell !== '')
  ) {
    throw new RowError('extraCells');
  }
  if (readText(reader, 'title') === '') {
    throw new RowError('missingTitle');
  }
  if (readText(reader, 'person') === '') {
    throw new RowError('missingPerson');
  }
}

function readRow(reader: RowReader): ParsedRow {
  assertRowShape(reader);
  const dueDate = readDate(reader, 'dueDate');
  const rowReturn = readReturn(reader);
  const returnedAt = rowReturn?.instant ?? null;
  const figures = readFigures(reader, returnedAt);
  const partialReturnDates = figures.partialReturns.map(entry => entry.date);
  const loanDate = readLoanDate(reader, [
    dueDate,
    rowReturn?.date ?? null,
    ...partialReturnDates,
  ]);
  assertPartialReturnDatesAllowed(reader, partialReturnDates, loanDate);
  if (!isDueDateValid({ loanDate, dueDate })) {
    throw new RowError('beforeLoanDate', 'dueDate');
  }
  if (rowReturn !== null && isReturnBeforeLoan(rowReturn, loanDate)) {
    throw new RowError('beforeLoanDate', 'returnedAt');
  }
  return {
    lineNumber: reader.row.lineNumber,
    direction: readDirection(reader),
    title: readValidText(reader, 'title'),
    personName: readValidText(reader, 'person'),
    phone: readPhone(reader),
    categoryName: readValidText(reader, 'category'),
    note: readValidText(reader, 'note') || null,
    loanDate,
    dueDate,
    returnedAt,
    assumptions: reader.assumptions,
    ...figures,
  };
}

export function parseRow(
  row: CsvRow,
  context: RowContext,
): ParsedRow | RejectedRow {
  const reader: RowReader = { row, context, assumptions: [] };
  try {
    return readRow(reader);
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    const { reason, field } = error;
    return {
      lineNumber: row.lineNumber,
      title: readText(reader, 'title'),
      reason,
      cell: field && { field, text: readText(reader, field) },
    };
  }
}

export function isRejectedRow(
  row: ParsedRow | RejectedRow,
): row is RejectedRow {
  return 'reason' in row;
}
