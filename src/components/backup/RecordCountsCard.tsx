import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { RecordCounts } from '../../domain/backup/backup';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FigureRow } from '../common/FigureRow';
import { IconTile } from '../common/IconTile';

interface Props {
  title: string;
  description: string;
  counts: RecordCounts;
}

export function RecordCountsCard({
  title,
  description,
  counts,
}: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <Card variant="summary">
      <View style={styles.header}>
        <IconTile icon="archive" tone="solidAccent" />
        <View style={styles.text}>
          <AppText role="heading" variant="section" color="onSummaryCard">
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="summaryCardLabel"
            numberOfLines={2}
          >
            {description}
          </AppText>
        </View>
      </View>
      <FigureRow
        figures={[
          { label: t('backup:counts.items'), value: counts.itemCount },
          { label: t('backup:counts.people'), value: counts.personCount },
          { label: t('backup:counts.photos'), value: counts.photoCount },
        ]}
      />
      {counts.customCategoryCount > 0 && (
        <AppText variant="secondary" color="summaryCardLabel">
          {t('backup:counts.withCategories', {
            count: counts.customCategoryCount,
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
