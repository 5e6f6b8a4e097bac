import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import type { PersonOverview } from '../../domain/person';
import {
  buildPersonListRows,
  type PersonListRow,
} from '../../domain/personSections';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemList } from '../../hooks/useItemList';
import { usePersonItemActions } from '../../hooks/usePersonItemActions';
import { useTheme } from '../../hooks/useTheme';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { QueryContent } from '../common/QueryContent';
import { ActiveItemRow } from '../items/ActiveItemRow';
import { ItemRow } from '../items/ItemRow';
import { AskBackSheet } from '../requests/AskBackSheet';
import { PersonHeader } from './PersonHeader';

interface Props {
  person: PersonOverview;
}

export function PersonDetails({ person }: Props): ReactElement {
  const { t, formatCategoryName } = useFormatter();
  const { colors } = useTheme();
  const list = useItemList({ list: 'person', personId: person.id });
  const {
    requestedItems,
    setRequestedItems,
    returnItems,
    askForAll,
    returnAll,
  } = usePersonItemActions(person.id);

  function renderRow(row: PersonListRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <AppText role="heading" variant="section">
              {t(`people:sections.${row.id}`)}
            </AppText>
            {row.isEmpty && (
              <View
                style={[
                  styles.emptySection,
                  { borderColor: colors.inputBorder },
                ]}
              >
                <AppText color="secondaryText" isCentered>
                  {t(`people:emptySection.${row.id}`, { name: person.name })}
                </AppText>
              </View>
            )}
          </View>
        );
      case 'active':
        return (
          <ActiveItemRow
            item={row.item}
            subtitle={formatCategoryName(
              row.item.categoryId,
              row.item.categoryName,
            )}
            onReturn={returnItems}
            onAskBack={setRequestedItems}
          />
        );
      case 'returned':
        return (
          <ItemRow
            item={row.item}
            subtitle={t(`people:pastLoan.${row.item.direction}`)}
          />
        );
    }
  }

  return (
    <>
      <QueryContent query={list} skeletonVariant="detail">
        {items => (
          <CardList
            data={buildPersonListRows(items, list.hasNextPage)}
            getItemType={row => row.type}
            renderItem={({ item }) => renderRow(item)}
            onEndReached={list.loadNextPage}
            ListHeaderComponent={
              <PersonHeader person={person} onReturnAll={returnAll} />
            }
          />
        )}
      </QueryContent>
      {person.lentCount > 0 && (
        <ActionBar>
          <Button
            icon="message-circle"
            label={t('people:askForAll')}
            onPress={askForAll}
          />
        </ActionBar>
      )}
      <AskBackSheet
        items={requestedItems}
        onClose={() => setRequestedItems([])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 2 },
  emptySection: {
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
