import type { ReactElement } from 'react';
import type { LabeledItem } from '../../domain/item';
import { listUpcomingReminderDates } from '../../domain/reminders';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useHourFormatter } from '../../hooks/useHourFormatter';
import { useItemEditorLauncher } from '../../hooks/useItemEditorLauncher';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../common/ListRow';

interface Props {
  item: LabeledItem;
}

export function RemindersRow({ item }: Props): ReactElement {
  const { t, formatDate } = useFormatter();
  const formatHour = useHourFormatter();
  const { clock } = useDependencies();
  const { reminderHour } = useSettings();
  const { editItem } = useItemEditorLauncher();
  const { areRemindersOff, turnRemindersOn } = useReminderStatus();

  if (areRemindersOff) {
    return (
      <ListRow
        icon="bell-off"
        label={t('reminders:title')}
        value={t('reminders:off')}
        onPress={turnRemindersOn}
      />
    );
  }
  const dates = listUpcomingReminderDates(item, reminderHour, clock.getNow());
  const schedule = t('reminders:schedule', {
    dates: dates.map(formatDate).join(t('common:listSeparator')),
    time: formatHour(reminderHour),
  });
  return (
    <ListRow
      icon="bell"
      label={t('reminders:title')}
      value={dates.length === 0 ? t('reminders:noneUpcoming') : schedule}
      onPress={() => editItem(item)}
    />
  );
}
