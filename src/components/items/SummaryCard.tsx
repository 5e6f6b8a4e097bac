import type { ReactElement } from 'react';
import type { Direction } from '../../domain/item';
import type { DirectionSummary } from '../../domain/itemList';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { FigureRow } from '../common/FigureRow';
import { FreeSlots } from '../pro/FreeSlots';
import { MoneyTotals } from './MoneyTotals';

interface Props {
  direction: Direction;
  summary: DirectionSummary;
}

export function SummaryCard({ direction, summary }: Props): ReactElement {
  const { t, formatRelativeDate } = useFormatter();
  const { isPro } = useSettings();
  const { activeCount, overdueCount, nextDueDate, totals, usedSlotCount } =
    summary;
  return (
    <Card variant="summary">
      <FigureRow
        figures={[
          { label: t(`items:summary.active.${direction}`), value: activeCount },
          { label: t('items:summary.overdue'), value: overdueCount },
          {
            label: t('items:summary.nextDue'),
            value:
              nextDueDate === null
                ? t('items:summary.noDueDate')
                : formatRelativeDate(nextDueDate),
          },
        ]}
      />
      <MoneyTotals direction={direction} totals={totals} />
      {!isPro && <FreeSlots usedCount={usedSlotCount} />}
    </Card>
  );
}
