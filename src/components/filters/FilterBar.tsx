import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Direction } from '../../domain/item';
import { ITEM_SORTS } from '../../domain/itemList';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import type { ListFilters } from '../../hooks/useListFilters';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { OptionSheet } from '../common/OptionSheet';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { FilterChip } from './FilterChip';
import { PersonFilterOptions } from './PersonFilterOptions';

interface Props {
  direction: Direction;
  filters: ListFilters;
}

export function FilterBar({ direction, filters }: Props): ReactElement {
  const { filter, changeFilter } = filters;
  const { t } = useFormatter();
  const categories = useCategories();
  const [openSheet, setOpenSheet] = useState<
    'person' | 'category' | 'sort' | null
  >(null);
  const sortLabel = t(`items:sort.${filters.sort}`);
  const hasChipFilter = filter.personId !== null || filter.categoryId !== null;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectPerson(personId: string | null): void {
    changeFilter({ personId });
    closeSheet();
  }

  function selectCategory(categoryId: string | null): void {
    changeFilter({ categoryId });
    closeSheet();
  }

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('items:search')}
        value={filter.searchText}
        onChange={searchText => changeFilter({ searchText })}
      />
      <ChipRow>
        {hasChipFilter && (
          <Chip
            icon="x"
            aria-label={t('common:clearFilters')}
            onPress={filters.clearFilters}
          />
        )}
        <FilterChip
          filterName={t('items:filter.person')}
          value={filters.personName}
          onPress={() => setOpenSheet('person')}
        />
        <FilterChip
          filterName={t('items:filter.category')}
          value={filters.categoryName}
          onPress={() => setOpenSheet('category')}
        />
        <Chip
          icon="arrow-down-up"
          label={sortLabel}
          aria-label={t('common:labeledValue', {
            label: t('items:sortTitle'),
            value: sortLabel,
          })}
          onPress={() => setOpenSheet('sort')}
        />
      </ChipRow>
      {openSheet === 'person' && (
        <Sheet title={t('items:filter.person')} onClose={closeSheet}>
          <PersonFilterOptions
            direction={direction}
            selectedPersonId={filter.personId}
            onSelect={selectPerson}
          />
        </Sheet>
      )}
      {openSheet === 'category' && (
        <Sheet title={t('items:filter.category')} onClose={closeSheet}>
          <ChoiceGrid
            layout="labeled"
            choices={[
              {
                value: null,
                label: t('items:filter.allCategories'),
                icon: 'shapes',
              },
              ...categories.map(({ id, name, icon }) => ({
                value: id,
                label: name,
                icon,
              })),
            ]}
            selectedValue={filter.categoryId}
            onSelect={selectCategory}
          />
        </Sheet>
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('items:sortTitle')}
          options={ITEM_SORTS.map(sort => ({
            value: sort,
            label: t(`items:sort.${sort}`),
          }))}
          selectedValue={filters.sort}
          onSelect={filters.setSort}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, marginBottom: -SPACING.xs },
});
