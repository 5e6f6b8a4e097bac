import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { Chip } from '../../components/common/Chip';
import { NoResults } from '../../components/common/NoResults';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { Sheet } from '../../components/common/Sheet';
import { StateView } from '../../components/common/StateView';
import { TabHeader } from '../../components/common/TabHeader';
import { PersonForm } from '../../components/people/PersonForm';
import { PersonRow } from '../../components/people/PersonRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useListPeopleQuery } from '../../store/api/peopleApi';

export function PeopleScreen(): ReactElement {
  const { t, today } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const peopleQuery = useListPeopleQuery({ searchText, today });
  const hasNoPeople =
    useListPeopleQuery({ searchText: '', today }).data?.length === 0;

  function showSavedPerson(): void {
    setIsAdding(false);
    setSearchText('');
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.people')}>
        {!hasNoPeople && (
          <Chip
            variant="link"
            icon="user-plus"
            label={t('people:add')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </TabHeader>
      {hasNoPeople ? (
        <ScrollContent hasTabBar>
          <StateView
            icon="users"
            sideIcons={['contact', 'message-circle']}
            title={t('people:empty.title')}
            message={t('people:empty.message')}
          >
            <Button
              icon="user-plus"
              label={t('people:add')}
              onPress={() => setIsAdding(true)}
            />
          </StateView>
        </ScrollContent>
      ) : (
        <QueryContent query={peopleQuery}>
          {people => (
            <CardList
              data={people}
              renderItem={({ item }) => <PersonRow person={item} />}
              ListHeaderComponent={
                <SearchField
                  label={t('people:search')}
                  value={searchText}
                  onChange={setSearchText}
                />
              }
              ListEmptyComponent={
                <NoResults onClear={() => setSearchText('')} />
              }
            />
          )}
        </QueryContent>
      )}
      {isAdding && (
        <Sheet title={t('people:add')} onClose={() => setIsAdding(false)}>
          <PersonForm person={null} onSaved={showSavedPerson} />
        </Sheet>
      )}
    </Screen>
  );
}
