import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Direction } from '../../domain/item';
import type { DirectionSummary } from '../../domain/itemList';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { FreeSlots } from '../pro/FreeSlots';
import { MoneyTotals } from './MoneyTotals';
import { SummaryFigure } from './SummaryFigure';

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
      <View style={styles.figures}>
        <SummaryFigure
          label={t(`items:summary.active.${direction}`)}
          value={String(activeCount)}
        />
        <SummaryFigure
          label={t('items:summary.overdue')}
          value={String(overdueCount)}
        />
        <SummaryFigure
          label={t('items:summary.nextDue')}
          value={
            nextDueDate === null
              ? t('items:summary.noDueDate')
              : formatRelativeDate(nextDueDate)
          }
        />
      </View>
      <MoneyTotals direction={direction} totals={totals} />
      {!isPro && <FreeSlots usedCount={usedSlotCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
