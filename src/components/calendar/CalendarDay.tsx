import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHT, RADIUS } from '../../constants/layout';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { formatDatePattern } from '../../i18n/dates';
import { NumericText } from '../common/NumericText';
import { Touchable } from '../common/Touchable';

interface Props {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: CalendarDate) => void;
}

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const { language, today } = useFormatter();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={formatDatePattern(date, 'EEEE d MMMM yyyy', language)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          { borderColor: date === today ? colors.primary : colors.transparent },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <NumericText color={isSelected ? 'onPrimary' : 'text'}>
          {formatDatePattern(date, 'd', language)}
        </NumericText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
