import type { TFunction } from 'i18next';
import { toCalendarDate } from '../../domain/calendarDate';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/category';
import { findField } from '../../domain/csv/columnMapping';
import type { CsvField } from '../../domain/csv/csvFormat';
import type {
  Assumption,
  CsvColumn,
  ImportOptions,
  ImportPreview,
  ImportSource,
  ParsedRow,
  RejectedRow,
} from '../../domain/csv/importModel';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/item';
import { MAX_PERSON_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../domain/person';
import { sanitizeText } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';

const ELLIPSIS = '…';
const DETAIL_SEPARATOR = ' · ';
const MAX_EXCERPT_LENGTH = 40;
const MAX_LISTED_NAME_COUNT = 20;
const MAX_LENGTH_BY_FIELD: Partial<Record<CsvField, number>> = {
  title: MAX_TITLE_LENGTH,
  person: MAX_PERSON_NAME_LENGTH,
  phone: MAX_PHONE_LENGTH,
  category: MAX_CATEGORY_NAME_LENGTH,
  note: MAX_NOTE_LENGTH,
};

/** Shortens a cell of any length to one line for display. */
export function formatExcerpt(text: string): string {
  const excerpt = sanitizeText(text.slice(0, MAX_EXCERPT_LENGTH)).replace(
    /\s+/g,
    ' ',
  );
  return text.length > MAX_EXCERPT_LENGTH ? excerpt + ELLIPSIS : excerpt;
}

export function formatColumnName(
  t: TFunction,
  { header, index }: CsvColumn,
  { hasHeader }: ImportOptions,
): string {
  return hasHeader && header !== ''
    ? formatExcerpt(header)
    : t('csv:columns.unnamed', { number: index + 1 });
}

export function formatRowTitle(
  { t, formatMoney }: Formatter,
  { title, amountMinor, currency, quantity }: ParsedRow,
): string {
  if (amountMinor !== null && currency !== null) {
    const figure = formatMoney({ amountMinor, currency });
    return t('items:figure.withTitle', { title, figure });
  }
  if (quantity !== null) {
    const figure = t('items:figure.quantity', { value: quantity });
    return t('items:figure.withTitle', { title, figure });
  }
  return title;
}

export function formatRowDetails(
  { t, formatDate }: Formatter,
  row: ParsedRow,
): string {
  const { direction, personName, loanDate, dueDate, returnedAt } = row;
  return [
    t(`items:withPerson.${direction}`, { name: personName }),
    formatDate(loanDate),
    dueDate && t('items:due', { date: formatDate(dueDate) }),
    returnedAt &&
      t('items:back', { date: formatDate(toCalendarDate(returnedAt)) }),
  ]
    .filter(Boolean)
    .join(DETAIL_SEPARATOR);
}

export function formatRejection(
  t: TFunction,
  { reason, cell }: RejectedRow,
): string {
  return t(`csv:rejections.${reason}`, {
    field: cell && t(`csv:fields.${cell.field}`),
    text: cell && formatExcerpt(cell.text),
    limit: cell && MAX_LENGTH_BY_FIELD[cell.field],
  });
}

function formatNames(t: TFunction, names: string[]): string {
  const parts: string[] = names
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(text => t('csv:notices.quoted', { text }));
  if (names.length > MAX_LISTED_NAME_COUNT) {
    parts.push(ELLIPSIS);
  }
  return parts.join(t('common:listSeparator'));
}

function formatAssumption(
  t: TFunction,
  rows: ParsedRow[],
  assumption: Exclude<Assumption, 'direction'>,
): string | null {
  const count = rows.filter(row => row.assumptions.includes(assumption)).length;
  return count === 0 ? null : t(`csv:notices.${assumption}`, { count });
}

/** Lists everything that the import leaves out or fills in. */
export function listNotices(
  t: TFunction,
  { table, options }: ImportSource,
  {
    newRows,
    hasMoneyWithQuantity,
    movedToMoneyCount,
    unknownCategoryNames,
  }: ImportPreview,
  isPro: boolean,
): string[] {
  const unusedNames = table.columns
    .filter(({ index }) => findField(options.mapping, index) === null)
    .map(column => formatColumnName(t, column, options));
  return [
    unusedNames.length > 0 &&
      t('csv:notices.unusedColumns', { names: formatNames(t, unusedNames) }),
    table.titleRowCount > 0 &&
      t('csv:notices.titleRows', { lineNumber: table.headerRow.lineNumber }),
    formatAssumption(t, newRows, 'loanDate'),
    formatAssumption(t, newRows, 'returnDate'),
    formatAssumption(t, newRows, 'currency'),
    movedToMoneyCount > 0 &&
      t('csv:notices.movedToMoney', { count: movedToMoneyCount }),
    hasMoneyWithQuantity && t('csv:notices.moneyWithQuantity'),
    unknownCategoryNames.length > 0 &&
      t(isPro ? 'csv:notices.newCategories' : 'csv:notices.categoriesNeedPro', {
        names: formatNames(t, unknownCategoryNames),
      }),
  ].filter(notice => typeof notice === 'string');
}
