import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { NumericText } from '../common/NumericText';

interface Props {
  label: string;
  value: string;
}

export function SummaryFigure({ label, value }: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="secondary" color="summaryCardLabel">
        {label}
      </AppText>
      <NumericText variant="figure" color="onSummaryCard">
        {value}
      </NumericText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
});
