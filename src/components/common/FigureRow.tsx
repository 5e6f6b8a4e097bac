import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { NumericText } from './NumericText';

interface Props {
  figures: { label: string; value: number | string }[];
}

/** A row of labelled values inside a summary card. */
export function FigureRow({ figures }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="secondary" color="summaryCardLabel">
            {label}
          </AppText>
          <NumericText variant="figure" color="onSummaryCard">
            {String(value)}
          </NumericText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
