import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHT, SPACING } from '../../constants/layout';
import { getLatestDate, type CalendarDate } from '../../domain/calendarDate';
import { buildMonthGrid, getMonthStart } from '../../domain/monthGrid';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDatePattern } from '../../i18n/dates';
import { AppText } from '../common/AppText';
import { CalendarDay } from './CalendarDay';
import { MonthSwitcher } from './MonthSwitcher';

const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2199-12-31';

interface Props {
  selectedDate: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function Calendar({
  selectedDate,
  minDate = EARLIEST_DATE,
  maxDate = LATEST_DATE,
  onSelect,
}: Props): ReactElement {
  const { language, today } = useFormatter();
  const { firstWeekday } = useDependencies().device.getLocale();
  const [month, setMonth] = useState(
    getMonthStart(getLatestDate(selectedDate ?? today, minDate)),
  );
  const weeks = buildMonthGrid(month, firstWeekday);

  return (
    <View style={styles.calendar}>
      <MonthSwitcher
        month={month}
        minMonth={getMonthStart(minDate)}
        maxMonth={getMonthStart(maxDate)}
        onChange={setMonth}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="caption"
            color="secondaryText"
            isCentered
            style={styles.weekday}
          >
            {formatDatePattern(date, 'EEEEEE', language)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.cell}>
              {getMonthStart(date) === month && (
                <CalendarDay
                  date={date}
                  isSelected={date === selectedDate}
                  isDisabled={date < minDate || date > maxDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point columns need most of the gutter on a 320-point screen.
  calendar: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.sm },
  cell: { flex: 1, minHeight: MIN_HEIGHT.touchTarget },
});
