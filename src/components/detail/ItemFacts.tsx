import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { isItemActive, type LabeledItem } from '../../domain/item';
import { getEarliestReturnDate } from '../../domain/outstanding';
import { useFormatter } from '../../hooks/useFormatter';
import { DateRow } from '../calendar/DateRow';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RemindersRow } from './RemindersRow';

interface Props {
  item: LabeledItem;
  onChangeReturnDate: (date: CalendarDate) => void;
}

export function ItemFacts({ item, onChangeReturnDate }: Props): ReactElement {
  const { t, today, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const {
    direction,
    personId,
    personName: name,
    returnedAt,
    lastAskedAt,
    note,
  } = item;
  const isActive = isItemActive(item);

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar personId={personId} name={name} />}
        label={
          isActive
            ? t(`items:detail.holder.${direction}`, { name })
            : t(`items:withPerson.${direction}`, { name })
        }
        onPress={() => navigation.navigate('PersonDetail', { personId })}
      />
      {isActive && item.dueDate !== null && <RemindersRow item={item} />}
      {returnedAt !== null && (
        <DateRow
          label={t('items:detail.returnedOn')}
          selectedDate={toCalendarDate(returnedAt)}
          minDate={getEarliestReturnDate(item)}
          maxDate={today}
          onSelect={onChangeReturnDate}
        />
      )}
      {lastAskedAt !== null && (
        <ListRow
          icon="message-circle"
          label={t('items:detail.lastAsked')}
          value={formatRelativeDate(toCalendarDate(lastAskedAt))}
        />
      )}
      {note !== null && (
        <AppText selectable color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.gutter },
});
