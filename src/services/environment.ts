import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { selectLanguage } from '../domain/language';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { Dependencies } from '../types/dependencies';

export function getToday({ clock }: Dependencies): CalendarDate {
  return toCalendarDate(clock.getNow());
}

export function createDeviceFormatter(dependencies: Dependencies): Formatter {
  const { languageTags } = dependencies.device.getLocale();
  return createFormatter(selectLanguage(languageTags), getToday(dependencies));
}
