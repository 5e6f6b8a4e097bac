import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
  type Instant,
} from '../calendarDate';
import { readValue, RowError, type RowReader } from './rowReader';
import { toKeyword } from './vocabulary';

const ISO_INSTANT = /^(?:19|2\d)\d\d-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
/** Time zones are up to 26 hours apart. */
const MAX_TIME_ZONE_DAY_SHIFT = 2;

interface RowReturn {
  instant: Instant;
  date: CalendarDate;
  /** True when the file states the instant, whose `date` depends on the device time zone. */
  isExact: boolean;
}

export function readDate(
  reader: RowReader,
  field: 'loanDate' | 'dueDate',
): CalendarDate | null {
  const text = readValue(reader, field);
  if (text === '') {
    return null;
  }
  const date = reader.context.parseDate(text);
  if (date === null) {
    throw new RowError('invalidDate', field);
  }
  return date;
}

function parseReturn(reader: RowReader, text: string): RowReturn | null {
  const { parseDate, today, toReturnInstant, vocabulary } = reader.context;
  const moment = ISO_INSTANT.test(text) ? parseISO(text) : null;
  if (moment !== null && isValid(moment)) {
    return {
      instant: moment.toISOString(),
      date: toCalendarDate(moment),
      isExact: true,
    };
  }
  const date = parseDate(text);
  if (date !== null) {
    return { instant: toReturnInstant(date), date, isExact: false };
  }
  const keyword = toKeyword(text);
  if (vocabulary.activeWords.includes(keyword)) {
    return null;
  }
  if (!vocabulary.returnedWords.includes(keyword)) {
    throw new RowError('invalidReturn', 'returnedAt');
  }
  reader.assumptions.push('returnDate');
  return { instant: toReturnInstant(today), date: today, isExact: false };
}

/** The cell holds an instant, a date, or a word such as "yes" or "no". */
export function readReturn(reader: RowReader): RowReturn | null {
  const text = readValue(reader, 'returnedAt');
  const rowReturn = text === '' ? null : parseReturn(reader, text);
  if (rowReturn !== null && rowReturn.date > reader.context.today) {
    throw new RowError('futureDate', 'returnedAt');
  }
  return rowReturn;
}

/** A blank loan date becomes the earliest of today and `laterDates`. */
export function readLoanDate(
  reader: RowReader,
  laterDates: (CalendarDate | null)[],
): CalendarDate {
  const { today } = reader.context;
  const loanDate = readDate(reader, 'loanDate');
  if (loanDate === null) {
    reader.assumptions.push('loanDate');
    return laterDates
      .filter(date => date !== null)
      .reduce((earliest, date) => (date < earliest ? date : earliest), today);
  }
  if (loanDate > today) {
    throw new RowError('futureDate', 'loanDate');
  }
  return loanDate;
}

export function assertPartialReturnDatesAllowed(
  reader: RowReader,
  dates: CalendarDate[],
  loanDate: CalendarDate,
): void {
  if (dates.some(date => date > reader.context.today)) {
    throw new RowError('futureDate', 'partialReturns');
  }
  if (dates.some(date => date < loanDate)) {
    throw new RowError('beforeLoanDate', 'partialReturns');
  }
}

export function isReturnBeforeLoan(
  { date, isExact }: RowReturn,
  loanDate: CalendarDate,
): boolean {
  if (date >= loanDate) {
    return false;
  }
  return !isExact || addCalendarDays(date, MAX_TIME_ZONE_DAY_SHIFT) < loanDate;
}
