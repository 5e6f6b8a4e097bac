import { splitAmountCell } from '../../domain/csv/amountCells';
import { getCell, splitHeader } from '../../domain/csv/columnMapping';
import { parseDateCandidates, selectDate } from '../../domain/csv/dateCells';
import type {
  AmbiguousDate,
  ImportSource,
  ParsedFile,
} from '../../domain/csv/importModel';
import { memoizeByText } from '../../domain/csv/memoizeByText';
import { isRejectedRow, parseRow } from '../../domain/csv/parseRow';
import type { RowContext } from '../../domain/csv/rowReader';
import { FALLBACK_CURRENCY } from '../../domain/currencies';
import { normalizePhone } from '../../domain/phone';
import type { Dependencies } from '../../types/dependencies';
import type { Task } from '../../types/task';
import { forEachValue } from '../batches';
import { getToday } from '../environment';
import { toReturnInstant } from '../items/returns';
import { splitTask } from '../progress';
import { buildVocabulary } from './buildVocabulary';
import { detectNotation } from './detectNotation';

/** An export can come from a device in any region. */
const EXPORT_LOCALE = { decimalSeparator: '.', regionCode: null } as const;

/** Resolves to `ambiguousDate` when the user has to choose the date order first. */
export async function parseRows(
  dependencies: Dependencies,
  { table, options }: ImportSource,
  task: Task,
): Promise<ParsedFile | { ambiguousDate: AmbiguousDate }> {
  const [detectionTask, parsingTask] = splitTask(task);
  const rows = options.hasHeader
    ? table.rows
    : [table.headerRow, ...table.rows];
  const vocabulary = buildVocabulary();
  const getDateCandidates = memoizeByText(text =>
    parseDateCandidates(text, vocabulary),
  );
  const notation = await detectNotation(
    rows,
    options.mapping,
    getDateCandidates,
    detectionTask,
  );
  const { ambiguousDate } = notation;
  const knownOrder = options.dateOrder ?? notation.dateOrder;
  if (ambiguousDate !== null && knownOrder === null) {
    return { ambiguousDate };
  }

  // Without an ambiguous date, both orders give the same result.
  const order = knownOrder ?? 'dayFirst';
  const deviceLocale = dependencies.device.getLocale();
  const fileLocale = table.isOwnExport ? EXPORT_LOCALE : deviceLocale;
  const amountHeader = splitHeader(
    getCell(table.headerRow, options.mapping, 'amount'),
  );
  const context: RowContext = {
    options,
    columnCount: table.headerRow.cells.length,
    vocabulary,
    today: getToday(dependencies),
    deviceCurrency: deviceLocale.currencyCode ?? FALLBACK_CURRENCY,
    headerCurrencyLabel: options.hasHeader
      ? splitAmountCell(amountHeader.qualifier).currencyLabel
      : '',
    decimalSeparator: notation.decimalSeparator ?? fileLocale.decimalSeparator,
    parseDate: text => selectDate(getDateCandidates(text), order),
    parsePhone: memoizeByText(text =>
      normalizePhone(text, fileLocale.regionCode),
    ),
    toReturnInstant: memoizeByText(date => toReturnInstant(dependencies, date)),
  };
  const file: ParsedFile = {
    validRows: [],
    invalidRows: [],
    isOwnExport: table.isOwnExport,
    dateChoice: ambiguousDate && { example: ambiguousDate, order },
  };
  await forEachValue(rows, parsingTask, csvRow => {
    const row = parseRow(csvRow, context);
    if (isRejectedRow(row)) {
      file.invalidRows.push(row);
    } else {
      file.validRows.push(row);
    }
  });
  return file;
}
