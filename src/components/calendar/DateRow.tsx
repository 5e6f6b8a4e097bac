import { useState, type ComponentProps, type ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { ListRow } from '../common/ListRow';
import type { Calendar } from './Calendar';
import { CalendarSheet } from './CalendarSheet';

interface Props extends ComponentProps<typeof Calendar> {
  label: string;
  selectedDate: CalendarDate;
}

/** A row that shows a date and opens the calendar to change it. */
export function DateRow({ label, ...calendarProps }: Props): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar"
        label={label}
        value={formatRelativeDate(calendarProps.selectedDate)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          {...calendarProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
