import type { ComponentProps, ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { Sheet } from '../common/Sheet';
import { Calendar } from './Calendar';

interface Props extends ComponentProps<typeof Calendar> {
  title: string;
  onClose: () => void;
}

/** Selecting a day closes the sheet. */
export function CalendarSheet({
  title,
  onSelect,
  onClose,
  ...calendarProps
}: Props): ReactElement {
  function handleSelect(date: CalendarDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar {...calendarProps} onSelect={handleSelect} />
    </Sheet>
  );
}
