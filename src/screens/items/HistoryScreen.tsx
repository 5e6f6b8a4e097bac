import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { StateView } from '../../components/common/StateView';
import { HistoryRow } from '../../components/items/HistoryRow';
import { ItemList } from '../../components/items/ItemList';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemList } from '../../hooks/useItemList';
import { useReturnActions } from '../../hooks/useReturnActions';
import { useGetDirectionSummaryQuery } from '../../store/api/itemsApi';
import type { RouteProps } from '../../types/navigation';

export function HistoryScreen({
  navigation,
  route,
}: RouteProps<'History'>): ReactElement {
  const { direction } = route.params;
  const { t, today } = useFormatter();
  const { reopenItem } = useReturnActions();
  const [searchText, setSearchText] = useState('');
  const summaryQuery = useGetDirectionSummaryQuery({ direction, today });
  const list = useItemList({ list: 'history', direction, searchText });

  return (
    <Screen>
      <ScreenHeader title={t(`items:history.title.${direction}`)} />
      <QueryContent query={summaryQuery}>
        {({ hasHistory }) =>
          hasHistory ? (
            <ItemList
              list={list}
              renderRow={item => (
                <HistoryRow item={item} onReopen={reopenItem} />
              )}
              isFiltered={searchText !== ''}
              onClearFilters={() => setSearchText('')}
            >
              <SearchField
                label={t('items:search')}
                value={searchText}
                onChange={setSearchText}
              />
            </ItemList>
          ) : (
            <ScrollContent>
              <StateView
                icon="history"
                sideIcons={['dices', 'bike']}
                title={t('items:history.emptyTitle')}
                message={t('items:history.emptyMessage')}
              >
                <Button
                  label={t('items:backToList')}
                  onPress={navigation.goBack}
                />
              </StateView>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
