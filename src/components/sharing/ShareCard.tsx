import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { CaptureTarget } from '../../types/images';
import { AppText } from '../common/AppText';
import { Rings } from '../common/Rings';
import { SpreadRow } from '../common/SpreadRow';
import { AppMark } from '../icons/AppMark';

interface Props extends PropsWithChildren {
  ref: CaptureTarget;
}

/** The opaque view that becomes the shared image. */
export function ShareCard({ ref, children }: Props): ReactElement {
  const { t, today, formatDate } = useFormatter();
  const { colors } = useTheme();
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { backgroundColor: colors.summaryCard }]}
    >
      <Rings color="onSummaryCard" centerX="100%" centerY="0%" />
      <SpreadRow>
        <View style={styles.brand}>
          <AppMark size={36} />
          <AppText variant="section" color="onSummaryCard">
            {t('common:appName')}
          </AppText>
        </View>
        <AppText variant="secondary" color="onSummaryCard">
          {t('pro:image.asOf', { date: formatDate(today) })}
        </AppText>
      </SpreadRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, padding: 20 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
