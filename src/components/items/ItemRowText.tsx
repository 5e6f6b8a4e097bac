import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { isItemOverdue, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDaysOut, formatEndDate } from '../../i18n/itemRowText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { NumericText } from '../common/NumericText';
import { Icon } from '../icons/Icon';

interface Props {
  item: LabeledItem;
  subtitle: string;
}

export function ItemRowText({ item, subtitle }: Props): ReactElement {
  const formatter = useFormatter();
  const { t, today, formatFigure } = formatter;
  const isOverdue = isItemOverdue(item, today);
  const figure = formatFigure(item);
  const endDate = formatEndDate(formatter, item);

  return (
    <View style={styles.columns}>
      <View style={styles.mainColumn}>
        <AppText variant="strong" numberOfLines={2}>
          {item.title}
        </AppText>
        <View style={styles.details}>
          <View style={styles.subtitle}>
            {item.photoPath !== null && (
              <Icon name={item.categoryIcon} color="secondaryText" size={14} />
            )}
            <AppText
              variant="secondary"
              color="secondaryText"
              numberOfLines={1}
              style={styles.subtitleText}
            >
              {subtitle}
            </AppText>
          </View>
          {figure !== null && (
            <NumericText variant="label">{figure}</NumericText>
          )}
          {isOverdue && <Badge tone="solidError" label={t('items:overdue')} />}
        </View>
      </View>
      <View style={styles.dateColumn}>
        <NumericText color={isOverdue ? 'error' : 'text'}>
          {formatDaysOut(formatter, item)}
        </NumericText>
        {endDate !== null && (
          <AppText
            variant="secondary"
            color={isOverdue ? 'error' : 'secondaryText'}
          >
            {endDate}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the date column wraps below the title.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  mainColumn: { flexGrow: 1, flexBasis: '45%', gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  subtitle: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  subtitleText: { flexShrink: 1 },
  dateColumn: {
    maxWidth: '100%',
    alignItems: 'flex-end',
    gap: 2,
    marginStart: 'auto',
  },
});
