import { useState, type ReactElement } from 'react';
import type { Direction } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { usePeopleWithItems } from '../../hooks/usePeopleWithItems';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { SearchField } from '../common/SearchField';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const MAX_LISTED_COUNT = 30;

interface Props {
  direction: Direction;
  selectedPersonId: string | null;
  onSelect: (personId: string | null) => void;
}

export function PersonFilterOptions({
  direction,
  selectedPersonId,
  onSelect,
}: Props): ReactElement {
  const { t } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const people = usePeopleWithItems(direction, searchText);
  const hasSearch =
    searchText !== '' || people.length > MAX_COUNT_WITHOUT_SEARCH;

  return (
    <>
      {hasSearch && (
        <SearchField
          label={t('people:search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <ListGroup>
        <OptionRow
          icon="users"
          label={t('items:filter.allPeople')}
          isSelected={selectedPersonId === null}
          onPress={() => onSelect(null)}
        />
        {people.slice(0, MAX_LISTED_COUNT).map(person => (
          <OptionRow
            key={person.id}
            leading={<Avatar personId={person.id} name={person.name} />}
            label={person.name}
            isSelected={person.id === selectedPersonId}
            onPress={() => onSelect(person.id)}
          />
        ))}
      </ListGroup>
      {people.length > MAX_LISTED_COUNT && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('items:filter.morePeople')}
        </AppText>
      )}
    </>
  );
}
