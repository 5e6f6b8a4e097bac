import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ParsedRow, RejectedRow } from '../../domain/csv/importModel';
import { isRejectedRow } from '../../domain/csv/parseRow';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import {
  formatExcerpt,
  formatRejection,
  formatRowDetails,
  formatRowTitle,
} from './previewText';

interface Props {
  row: ParsedRow | RejectedRow;
}

export function PreviewRow({ row }: Props): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const isRejected = isRejectedRow(row);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.title}>
          {isRejected
            ? formatExcerpt(row.title) || t('csv:preview.untitled')
            : formatRowTitle(formatter, row)}
        </AppText>
        <Badge
          label={t('csv:preview.line', { lineNumber: row.lineNumber })}
          tone={isRejected ? 'error' : 'primary'}
        />
      </View>
      <AppText variant="secondary" color="secondaryText">
        {isRejected
          ? formatRejection(t, row)
          : formatRowDetails(formatter, row)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
});
