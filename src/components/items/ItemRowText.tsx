import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { isItemOverdue, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatDaysOut, formatEndDate } from '../../i18n/itemRowText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { NumericText } from '../common/NumericText';
import { Icon } from '../icons/Icon';

/** A longer title that is shown in full needs the width of the date column too. */
const MAX_NARROW_TITLE_LENGTH = 32;

interface Props {
  item: LabeledItem;
  subtitle: string;
  /** Without it, the whole title is shown. */
  maxTitleLines?: number;
}

export function ItemRowText({
  item,
  subtitle,
  maxTitleLines,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { t, today, formatFigure } = formatter;
  const needsFullWidth =
    maxTitleLines === undefined && item.title.length > MAX_NARROW_TITLE_LENGTH;
  const layout =
    useHasLargeText() || needsFullWidth ? stackedLayout : columnLayout;
  const isOverdue = isItemOverdue(item, today);
  const figure = formatFigure(item);
  const endDate = formatEndDate(formatter, item);

  return (
    <View style={layout.container}>
      <View style={layout.main}>
        <AppText variant="strong" numberOfLines={maxTitleLines}>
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
      <View style={layout.dates}>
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

const columnLayout = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  main: { flex: 1, gap: 2 },
  dates: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
});

const stackedLayout = StyleSheet.create({
  container: { flex: 1, gap: 2 },
  main: { gap: 2 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});

const styles = StyleSheet.create({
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
});
