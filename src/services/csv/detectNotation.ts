import { detectDecimalSeparator } from '../../domain/csv/amountCells';
import { getCell } from '../../domain/csv/columnMapping';
import { splitPartialReturns } from '../../domain/csv/csvFormat';
import type { DateCandidates } from '../../domain/csv/dateCells';
import type {
  AmbiguousDate,
  ColumnMapping,
  CsvRow,
  DateOrder,
} from '../../domain/csv/importModel';
import type { DecimalSeparator } from '../../domain/money';
import type { Task } from '../../types/task';
import { forEachValue } from '../batches';

const DATE_FIELDS = ['loanDate', 'dueDate', 'returnedAt'] as const;

/** How a file writes its values. A property is null when the cells do not show it, or disagree. */
interface Notation {
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
  /** The first date that depends on `dateOrder`. */
  ambiguousDate: AmbiguousDate | null;
}

function getOnlyValue<Value>(values: Set<Value>): Value | null {
  const [value = null] = values;
  return values.size === 1 ? value : null;
}

function listDateTexts(row: CsvRow, mapping: ColumnMapping): string[] {
  const entries = splitPartialReturns(getCell(row, mapping, 'partialReturns'));
  return [
    ...DATE_FIELDS.map(field => getCell(row, mapping, field)),
    ...entries.map(entry => entry.dateText),
  ];
}

export async function detectNotation(
  rows: CsvRow[],
  mapping: ColumnMapping,
  getDateCandidates: (text: string) => DateCandidates,
  task: Task,
): Promise<Notation> {
  const dateOrders = new Set<DateOrder>();
  const decimalSeparators = new Set<DecimalSeparator>();
  let ambiguousDate: AmbiguousDate | null = null;

  await forEachValue(rows, task, row => {
    for (const text of listDateTexts(row, mapping)) {
      const { dayFirst, monthFirst } = getDateCandidates(text);
      if (dayFirst === monthFirst) {
        continue;
      }
      if (dayFirst !== null && monthFirst !== null) {
        ambiguousDate ??= {
          lineNumber: row.lineNumber,
          text,
          dayFirst,
          monthFirst,
        };
      } else {
        dateOrders.add(dayFirst === null ? 'monthFirst' : 'dayFirst');
      }
    }
    const separator = detectDecimalSeparator(getCell(row, mapping, 'amount'));
    if (separator !== null) {
      decimalSeparators.add(separator);
    }
  });
  return {
    dateOrder: getOnlyValue(dateOrders),
    decimalSeparator: getOnlyValue(decimalSeparators),
    ambiguousDate,
  };
}
