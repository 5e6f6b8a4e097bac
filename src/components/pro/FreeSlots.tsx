import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { FREE_ACTIVE_ITEM_LIMIT } from '../../domain/pro';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  usedCount: number;
}

export function FreeSlots({ usedCount }: Props): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const values = { used: usedCount, limit: FREE_ACTIVE_ITEM_LIMIT };
  return (
    <View style={styles.line}>
      <View style={styles.slots}>
        {Array.from({ length: FREE_ACTIVE_ITEM_LIMIT }, (_slot, index) => (
          <View
            key={index}
            style={[
              styles.slot,
              {
                backgroundColor:
                  index < usedCount ? colors.accent : colors.summaryCardTrack,
              },
            ]}
          />
        ))}
      </View>
      <AppText
        variant="secondary"
        color="summaryCardLabel"
        style={styles.label}
      >
        {usedCount > FREE_ACTIVE_ITEM_LIMIT
          ? t('items:summary.overLimit', values)
          : t('items:summary.slots', values)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  slots: { flexGrow: 1, flexBasis: 96, flexDirection: 'row', gap: SPACING.xs },
  slot: { flex: 1, height: 5, borderRadius: RADIUS.round },
  label: { maxWidth: '100%' },
});
