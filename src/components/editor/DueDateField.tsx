import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { applyDuePreset, DUE_PRESETS } from '../../domain/duePreset';
import type { ItemDraft } from '../../domain/itemDraft';
import { getReminderTime } from '../../domain/reminders';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useHourFormatter } from '../../hooks/useHourFormatter';
import { useSettings } from '../../hooks/useSettings';
import { translateFieldError } from '../../i18n/failures';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { Field } from '../common/Field';

export function DueDateField(): ReactElement {
  const { t, today, formatDateWithWeekday } = useFormatter();
  const formatHour = useHourFormatter();
  const { clock } = useDependencies();
  const { reminderHour } = useSettings();
  const { field, fieldState } = useController<ItemDraft, 'dueDate'>({
    name: 'dueDate',
  });
  const loanDate = useWatch<ItemDraft, 'loanDate'>({ name: 'loanDate' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const dueDate = field.value;
  const hasReminderPassed =
    dueDate !== null &&
    getReminderTime(dueDate, reminderHour) <= clock.getNow();
  const choices = [
    { label: t('editor:noDueDate'), date: null },
    ...DUE_PRESETS.map(preset => ({
      label: t(`editor:duePreset.${preset}`),
      date: applyDuePreset(today, preset),
    })),
  ];

  return (
    <Field
      label={
        dueDate === null
          ? t('editor:dueBack')
          : t('editor:dueBackOn', { date: formatDateWithWeekday(dueDate) })
      }
      error={translateFieldError(t, fieldState.error)}
      hint={
        hasReminderPassed
          ? t('editor:reminderPassed', { time: formatHour(reminderHour) })
          : undefined
      }
    >
      <ChipGroup label={t('editor:dueBack')}>
        {choices.map(({ label, date }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={date === dueDate}
            onPress={() => field.onChange(date)}
          />
        ))}
        <ChoiceChip
          icon="calendar"
          aria-label={t('editor:pickDueDate')}
          isSelected={choices.every(({ date }) => date !== dueDate)}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ChipGroup>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('editor:dueBack')}
          selectedDate={dueDate}
          minDate={loanDate}
          onSelect={field.onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Field>
  );
}
