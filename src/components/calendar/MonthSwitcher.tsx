import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import type { CalendarDate } from '../../domain/calendarDate';
import { addCalendarMonths } from '../../domain/monthGrid';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDatePattern } from '../../i18n/dates';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const STEPS = {
  previousYear: { icon: 'chevrons-left', monthCount: -12 },
  previousMonth: { icon: 'chevron-left', monthCount: -1 },
  nextMonth: { icon: 'chevron-right', monthCount: 1 },
  nextYear: { icon: 'chevrons-right', monthCount: 12 },
} as const;

/** Each month is given as its first day. */
interface Props {
  month: CalendarDate;
  minMonth: CalendarDate;
  maxMonth: CalendarDate;
  onChange: (month: CalendarDate) => void;
}

export function MonthSwitcher({
  month,
  minMonth,
  maxMonth,
  onChange,
}: Props): ReactElement {
  const { t, language } = useFormatter();

  function renderStep(step: keyof typeof STEPS): ReactElement {
    const targetMonth = addCalendarMonths(month, STEPS[step].monthCount);
    return (
      <IconButton
        icon={STEPS[step].icon}
        label={t(`common:calendar.${step}`)}
        isDisabled={targetMonth < minMonth || targetMonth > maxMonth}
        onPress={() => onChange(targetMonth)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderStep('previousYear')}
      {renderStep('previousMonth')}
      <AppText
        accessibilityLiveRegion="polite"
        variant="section"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered
        style={styles.title}
      >
        {formatDatePattern(month, 'LLLL yyyy', language)}
      </AppText>
      {renderStep('nextMonth')}
      {renderStep('nextYear')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
