import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { toCalendarDate } from '../../domain/calendarDate';
import { isItemActive, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { EqualColumns } from '../common/EqualColumns';
import { ItemPicture } from '../items/ItemPicture';
import { Perforation } from './Perforation';

interface Props {
  item: LabeledItem;
  onPhotoLoadEnd: () => void;
}

function renderFact(label: string, value: string): ReactElement {
  return (
    <View accessible>
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="section" color="primary">
        {value}
      </AppText>
    </View>
  );
}

/** Shows dates instead of day counts, which would be out of date when the image is read. */
export function ItemTicket({ item, onPhotoLoadEnd }: Props): ReactElement {
  const { t, formatDate, formatFigure } = useFormatter();
  const { direction, dueDate, personName, returnedAt } = item;
  const figure = formatFigure(item);
  const isActive = isItemActive(item);
  const figureLabel = isActive
    ? t('items:part.outstanding')
    : t('items:part.total');

  return (
    <Card style={styles.ticket}>
      <View style={styles.picture}>
        <ItemPicture item={item} onPhotoLoadEnd={onPhotoLoadEnd} />
      </View>
      <View style={styles.section}>
        <AppText variant="header">{item.title}</AppText>
        <View style={styles.person}>
          <Avatar personId={item.personId} name={personName} size="tiny" />
          <AppText color="secondaryText" style={styles.personText}>
            {t(`items:withPerson.${direction}`, { name: personName })}
          </AppText>
        </View>
      </View>
      <Perforation />
      <View style={styles.section}>
        {figure !== null && renderFact(figureLabel, figure)}
        <EqualColumns>
          {renderFact(
            t(`editor:loanDate.${direction}`),
            formatDate(item.loanDate),
          )}
          {isActive &&
            dueDate !== null &&
            renderFact(t('editor:dueBack'), formatDate(dueDate))}
          {returnedAt !== null &&
            renderFact(
              t('items:detail.returnedOn'),
              formatDate(toCalendarDate(returnedAt)),
            )}
        </EqualColumns>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: {
    gap: SPACING.sm,
    paddingTop: 0,
    paddingHorizontal: 0,
    borderWidth: 0,
    borderRadius: RADIUS.sheet,
  },
  picture: { padding: SPACING.sm, paddingBottom: SPACING.xs },
  section: { gap: SPACING.sm, paddingHorizontal: 20 },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  personText: { flex: 1 },
});
