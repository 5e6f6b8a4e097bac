import { calendarDateSchema, type CalendarDate } from '../calendarDate';
import { normalizeSearchText } from '../text';
import type { DateOrder } from './importModel';
import type { Vocabulary } from './vocabulary';

/** The date that a cell means in each order, or null where it is not a date in that order. */
export type DateCandidates = Record<DateOrder, CalendarDate | null>;

const LEADING_WEEKDAY = /^\p{L}+\.?, /u;
const TRAILING_TIME =
  /(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const ORDINAL_DAY = /(\d)(?:st|nd|rd|th|er)\b/;
const PREPOSITIONS = / (?:of|de) /g;
const SEPARATORS = /[ ,./-]+/;
/** Such a date can also start with its year. */
const SHORT_DASHED_DATE = /^\d\d-\d\d-\d\d$/;
const DAY_OR_MONTH = /^\d{1,2}$/;
const FULL_YEAR = /^(?:19|2\d)\d\d$/;
const SHORT_YEAR = /^\d\d$/;
const CENTURY = '20';

function buildDate(
  year: string,
  month: string | number,
  day: string,
): CalendarDate | null {
  const fullYear = SHORT_YEAR.test(year) ? CENTURY + year : year;
  if (!FULL_YEAR.test(fullYear)) {
    return null;
  }
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

function buildCandidates(date: CalendarDate | null): DateCandidates {
  return { dayFirst: date, monthFirst: date };
}

export function parseDateCandidates(
  text: string,
  { monthByName }: Vocabulary,
): DateCandidates {
  const dateText = normalizeSearchText(text)
    .replace(LEADING_WEEKDAY, '')
    .replace(TRAILING_TIME, '')
    .replace(ORDINAL_DAY, '$1')
    .replace(PREPOSITIONS, ' ');
  const [first, second, third, extraPart] = dateText.split(SEPARATORS);
  if (
    !first ||
    !second ||
    !third ||
    extraPart ||
    SHORT_DASHED_DATE.test(dateText)
  ) {
    return buildCandidates(null);
  }
  if (FULL_YEAR.test(first)) {
    return buildCandidates(
      buildDate(first, monthByName.get(second) ?? second, third),
    );
  }
  const dayFirst = buildDate(third, monthByName.get(second) ?? second, first);
  const monthFirst = buildDate(third, monthByName.get(first) ?? first, second);
  const isNumeric = DAY_OR_MONTH.test(first) && DAY_OR_MONTH.test(second);
  return isNumeric
    ? { dayFirst, monthFirst }
    : buildCandidates(dayFirst ?? monthFirst);
}

/** `order` decides only a date that is valid in both orders. */
export function selectDate(
  candidates: DateCandidates,
  order: DateOrder,
): CalendarDate | null {
  return candidates[order] ?? candidates.dayFirst ?? candidates.monthFirst;
}
