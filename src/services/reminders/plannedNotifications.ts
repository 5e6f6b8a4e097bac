import { subHours } from 'date-fns/subHours';
import { listItemsByIds } from '../../db/itemRepository';
import { listReminderGroups } from '../../db/reminderQueries';
import { getSettings } from '../../db/settingsRepository';
import { toCalendarDate } from '../../domain/calendarDate';
import type { LabeledItem } from '../../domain/item';
import { planReminders, type Reminder } from '../../domain/reminders';
import type { Formatter } from '../../i18n/formatter';
import type { Dependencies } from '../../types/dependencies';
import type { ScheduledNotification } from '../../types/notifier';
import { createDeviceFormatter } from '../environment';

/** Android can deliver an inexact alarm this late, so a past reminder stays planned as long. */
const DELIVERY_DELAY_HOURS = 2;

type NotificationContent = Pick<
  ScheduledNotification,
  'title' | 'body' | 'target'
>;

function buildItemContent(
  { t, formatTitleWithFigure }: Formatter,
  item: LabeledItem,
  offsetDays: number,
): NotificationContent {
  const title = formatTitleWithFigure(item);
  return {
    title:
      offsetDays === 0
        ? t(`reminders:dueTitle.${item.direction}`, { title })
        : t('reminders:followUpTitle', { title, count: offsetDays }),
    body: t(`reminders:body.${item.direction}`, { name: item.personName }),
    target: { type: 'item', itemId: item.id },
  };
}

function buildSummaryContent(
  { t }: Formatter,
  lentCount: number,
  borrowedCount: number,
): NotificationContent {
  const parts = [
    lentCount > 0 && t('reminders:summary.lent', { count: lentCount }),
    borrowedCount > 0 &&
      t('reminders:summary.borrowed', { count: borrowedCount }),
  ];
  return {
    title: t('reminders:summary.title', { count: lentCount + borrowedCount }),
    body: parts.filter(Boolean).join(t('common:listSeparator')),
    target: {
      type: 'list',
      direction: borrowedCount > lentCount ? 'borrowed' : 'lent',
    },
  };
}

function buildContent(
  formatter: Formatter,
  reminder: Reminder,
  items: LabeledItem[],
): NotificationContent {
  switch (reminder.type) {
    case 'item': {
      const item = items.find(({ id }) => id === reminder.itemId);
      if (item === undefined) {
        throw new Error(`items lacks reminder.itemId ${reminder.itemId}`);
      }
      return buildItemContent(formatter, item, reminder.offsetDays);
    }
    case 'summary':
      return buildSummaryContent(
        formatter,
        reminder.lentCount,
        reminder.borrowedCount,
      );
    case 'refill':
      return {
        title: formatter.t('reminders:refill.title'),
        body: formatter.t('reminders:refill.body'),
        target: { type: 'list', direction: 'lent' },
      };
  }
}

/** Lists the notifications that the stored items call for, some of which may have just passed. */
export function listPlannedNotifications(
  dependencies: Dependencies,
): Promise<ScheduledNotification[]> {
  const formatter = createDeviceFormatter(dependencies);
  const startTime = subHours(dependencies.clock.getNow(), DELIVERY_DELAY_HOURS);

  return dependencies.database.runRead(async executor => {
    const { reminderHour } = await getSettings(executor);
    const groups = await listReminderGroups(
      executor,
      toCalendarDate(startTime),
    );
    const reminders = planReminders(groups, reminderHour, startTime);
    const items = await listItemsByIds(
      executor,
      reminders.flatMap(reminder =>
        reminder.type === 'item' ? [reminder.itemId] : [],
      ),
    );
    return reminders.map(reminder => ({
      id: reminder.id,
      triggerAt: reminder.time.toISOString(),
      ...buildContent(formatter, reminder, items),
    }));
  });
}
