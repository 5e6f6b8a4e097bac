import type { ReactElement } from 'react';
import { countCalendarDays } from '../../domain/calendarDate';
import { isItemActive, type Item } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../common/Badge';

interface Props {
  item: Item;
}

export function StatusBadge({ item }: Props): ReactElement | null {
  const { t, today } = useFormatter();
  if (!isItemActive(item)) {
    return <Badge label={t('items:detail.returned')} />;
  }
  if (item.dueDate === null) {
    return null;
  }
  const daysUntilDue = countCalendarDays(today, item.dueDate);
  if (daysUntilDue < 0) {
    return (
      <Badge
        tone="solidError"
        label={t('items:detail.overdueBy', { count: -daysUntilDue })}
      />
    );
  }
  return (
    <Badge
      label={
        daysUntilDue === 0
          ? t('items:detail.dueToday')
          : t('items:detail.dueIn', { count: daysUntilDue })
      }
    />
  );
}
