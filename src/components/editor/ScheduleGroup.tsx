import type { ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import type { ItemDraft } from '../../domain/itemDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { DateRow } from '../calendar/DateRow';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';

const FOLLOW_UP_FIELDS = ['remind3', 'remind7'] as const;

/** The loan date and the follow-up reminders. */
export function ScheduleGroup(): ReactElement {
  const { t, today } = useFormatter();
  const { control } = useFormContext<ItemDraft>();
  const [direction, dueDate] = useWatch({
    control,
    name: ['direction', 'dueDate'],
  });
  const latestLoanDate = dueDate !== null && dueDate < today ? dueDate : today;

  return (
    <ListGroup>
      <Controller
        control={control}
        name="loanDate"
        render={({ field }) => (
          <DateRow
            label={t(`editor:loanDate.${direction}`)}
            selectedDate={field.value}
            maxDate={latestLoanDate}
            onSelect={field.onChange}
          />
        )}
      />
      {FOLLOW_UP_FIELDS.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              icon="bell-ring"
              label={t(`editor:${name}`)}
              isOn={field.value}
              isDisabled={dueDate === null}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </ListGroup>
  );
}
