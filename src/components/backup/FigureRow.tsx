import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { SummaryFigure } from '../items/SummaryFigure';

interface Props {
  figures: { label: string; count: number }[];
}

/** A row of counts inside a summary card. */
export function FigureRow({ figures }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, count }) => (
        <SummaryFigure key={label} label={label} value={String(count)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
