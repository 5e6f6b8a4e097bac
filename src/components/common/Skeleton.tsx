import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';

export type SkeletonVariant = 'list' | 'detail';

const ROW_OPACITIES: Record<SkeletonVariant, number[]> = {
  list: [1, 0.8, 0.6, 0.4, 0.2],
  detail: [0.8, 0.4],
};

interface Props {
  variant: SkeletonVariant;
}

export function Skeleton({ variant }: Props): ReactElement {
  const { t } = useFormatter();
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common:loading')}
      style={styles.list}
    >
      {variant === 'detail' && (
        <View style={styles.header}>
          <View style={[styles.picture, fill]} />
          <View style={[styles.line, styles.titleLine, fill]} />
          <View style={[styles.line, styles.shortLine, fill]} />
        </View>
      )}
      {ROW_OPACITIES[variant].map(opacity => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  picture: { height: 140, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  tile: { width: 52, height: 52, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '65%', height: 12, borderRadius: RADIUS.round },
  titleLine: { height: 24 },
  shortLine: { width: '35%' },
});
