import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { DUE_PRESETS, extendDueDate } from '../../domain/duePreset';
import type { Item } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { Calendar } from '../calendar/Calendar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface Props {
  item: Item;
  onSelect: (dueDate: CalendarDate) => void;
}

export function MoreTimeOptions({ item, onSelect }: Props): ReactElement {
  const { t, today, formatDateWithWeekday } = useFormatter();
  const [showsCalendar, setShowsCalendar] = useState(false);

  if (showsCalendar) {
    return (
      <Calendar
        selectedDate={item.dueDate}
        minDate={item.loanDate}
        onSelect={onSelect}
      />
    );
  }
  return (
    <ListGroup>
      {DUE_PRESETS.map(preset => {
        const dueDate = extendDueDate(item.dueDate, today, preset);
        return (
          <ListRow
            key={preset}
            icon="calendar-plus"
            label={t(`editor:duePreset.${preset}`)}
            value={formatDateWithWeekday(dueDate)}
            onPress={() => onSelect(dueDate)}
          />
        );
      })}
      <ListRow
        icon="calendar"
        label={t('editor:pickDueDate')}
        onPress={() => setShowsCalendar(true)}
      />
    </ListGroup>
  );
}
