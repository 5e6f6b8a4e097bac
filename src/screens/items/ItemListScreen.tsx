import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/common/Chip';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { FilterBar } from '../../components/filters/FilterBar';
import { ActiveItemRow } from '../../components/items/ActiveItemRow';
import { EmptyItemList } from '../../components/items/EmptyItemList';
import { ItemList } from '../../components/items/ItemList';
import { RemindersOffBanner } from '../../components/items/RemindersOffBanner';
import { SummaryCard } from '../../components/items/SummaryCard';
import { AskBackSheet } from '../../components/requests/AskBackSheet';
import type { Direction, LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemList } from '../../hooks/useItemList';
import { useListFilters } from '../../hooks/useListFilters';
import { useReturnActions } from '../../hooks/useReturnActions';
import { useGetDirectionSummaryQuery } from '../../store/api/itemsApi';
import type { TabRoutes } from '../../types/navigation';

interface Props {
  route: RouteProp<TabRoutes, Direction>;
}

export function ItemListScreen({ route }: Props): ReactElement {
  const direction = route.name;
  const { t, today } = useFormatter();
  const navigation = useNavigation();
  const { returnItems } = useReturnActions();
  const [requestedItems, setRequestedItems] = useState<LabeledItem[]>([]);
  const filters = useListFilters(direction);
  const summaryQuery = useGetDirectionSummaryQuery({ direction, today });
  const list = useItemList({
    list: 'active',
    direction,
    sort: filters.sort,
    ...filters.filter,
  });

  function renderRow(item: LabeledItem): ReactElement {
    return (
      <ActiveItemRow
        item={item}
        subtitle={item.personName}
        onReturn={returnItems}
        onAskBack={setRequestedItems}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t(`common:tabs.${direction}`)}>
        <Chip
          variant="link"
          icon="history"
          label={t('items:history.link')}
          onPress={() => navigation.navigate('History', { direction })}
        />
      </TabHeader>
      <QueryContent query={summaryQuery}>
        {summary =>
          summary.activeCount === 0 ? (
            <EmptyItemList
              direction={direction}
              hasHistory={summary.hasHistory}
            />
          ) : (
            <ItemList
              list={list}
              renderRow={renderRow}
              isFiltered={Object.values(filters.filter).some(Boolean)}
              onClearFilters={filters.clearFilters}
            >
              <RemindersOffBanner />
              <SummaryCard direction={direction} summary={summary} />
              <FilterBar direction={direction} filters={filters} />
            </ItemList>
          )
        }
      </QueryContent>
      <AskBackSheet
        items={requestedItems}
        onClose={() => setRequestedItems([])}
      />
    </Screen>
  );
}
