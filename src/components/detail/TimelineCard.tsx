import type { ReactElement } from 'react';
import { countCalendarDays } from '../../domain/calendarDate';
import {
  countDaysOut,
  isItemActive,
  isItemOverdue,
  type Item,
} from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDaysOut } from '../../i18n/itemRowText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NumericText } from '../common/NumericText';
import { ProgressBar } from '../common/ProgressBar';
import { SpreadRow } from '../common/SpreadRow';
import { StatusBadge } from './StatusBadge';

interface Props {
  item: Item;
}

export function TimelineCard({ item }: Props): ReactElement {
  const formatter = useFormatter();
  const { t, today, formatDate } = formatter;
  const { direction, loanDate, dueDate } = item;
  const agreedDayCount = countCalendarDays(loanDate, dueDate ?? loanDate);

  return (
    <Card>
      <SpreadRow>
        <NumericText variant="figure">
          {formatDaysOut(formatter, item)}
        </NumericText>
        <StatusBadge item={item} />
      </SpreadRow>
      {isItemActive(item) && dueDate !== null && (
        <ProgressBar
          label={t('items:detail.timeUsed')}
          tone={isItemOverdue(item, today) ? 'error' : 'primary'}
          fraction={
            agreedDayCount === 0
              ? 1
              : countDaysOut(item, today) / agreedDayCount
          }
        />
      )}
      <SpreadRow>
        <AppText variant="secondary" color="secondaryText">
          {t(`items:detail.loanDate.${direction}`, {
            date: formatDate(loanDate),
          })}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {dueDate === null
            ? t('items:detail.noDueDate')
            : t('items:detail.dueDate', { date: formatDate(dueDate) })}
        </AppText>
      </SpreadRow>
    </Card>
  );
}
