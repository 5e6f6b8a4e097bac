import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Item, PartialReturn } from '../../domain/item';
import {
  createPartialReturnSchema,
  type PartialReturnDraft,
} from '../../domain/partialReturnDraft';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { Calendar } from '../calendar/Calendar';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { TextField } from '../common/TextField';

interface Props {
  item: Item;
  onSubmit: (entry: PartialReturn) => Promise<void>;
}

export function PartialReturnForm({ item, onSubmit }: Props): ReactElement {
  const { t, today, formatRelativeDate } = useFormatter();
  const { decimalSeparator } = useDependencies().device.getLocale();
  const [showsCalendar, setShowsCalendar] = useState(false);
  const [entryId] = useState(() => generateUuid());
  const { control, formState, handleSubmit } = useForm<
    PartialReturnDraft,
    unknown,
    PartialReturn
  >({
    resolver: zodResolver(createPartialReturnSchema(item, decimalSeparator)),
    defaultValues: { id: entryId, date: today, value: '' },
  });
  const { field: dateField } = useController({ control, name: 'date' });
  const isAmount = item.currency !== null;
  useSheetDiscardGuard(formState.isDirty);

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setShowsCalendar(!showsCalendar);
  }

  function selectDate(date: CalendarDate): void {
    dateField.onChange(date);
    setShowsCalendar(false);
  }

  return (
    <>
      <TextField
        autoFocus
        control={control}
        name="value"
        label={
          isAmount ? t('items:part.amountLabel') : t('items:part.quantityLabel')
        }
        inputMode={isAmount ? 'decimal' : 'numeric'}
      />
      <ListGroup>
        <ListRow
          icon="calendar"
          label={t('items:detail.returnedOn')}
          value={formatRelativeDate(dateField.value)}
          aria-expanded={showsCalendar}
          onPress={toggleCalendar}
        />
      </ListGroup>
      {showsCalendar && (
        <Calendar
          selectedDate={dateField.value}
          minDate={item.loanDate}
          maxDate={today}
          onSelect={selectDate}
        />
      )}
      <Button
        label={t('common:save')}
        isBusy={formState.isSubmitting}
        onPress={handleSubmit(entry => onSubmit(entry))}
      />
    </>
  );
}
