import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Direction } from '../../domain/item';
import type { Money } from '../../domain/money';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { NumericText } from '../common/NumericText';

interface Props {
  direction: Direction;
  totals: Money[];
}

/** A line of a summary card with one total for each currency. */
export function MoneyTotals({ direction, totals }: Props): ReactElement | null {
  const { t, formatMoney } = useFormatter();
  if (totals.length === 0) {
    return null;
  }
  return (
    <View accessible style={styles.line}>
      <AppText
        variant="secondary"
        color="summaryCardLabel"
        style={styles.label}
      >
        {t(`items:summary.total.${direction}`)}
      </AppText>
      {totals.map(total => (
        <NumericText
          key={total.currency}
          variant="strong"
          color="onSummaryCard"
        >
          {formatMoney(total)}
        </NumericText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gutter,
  },
  label: { flexGrow: 1 },
});
