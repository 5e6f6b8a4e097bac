import { useNavigation } from '@react-navigation/native';
import {
  createEditDraft,
  createEmptyDraft,
  createRepeatDraft,
} from '../domain/draftFactories';
import type { Direction, LabeledItem } from '../domain/item';
import { toPersonReference, type Person } from '../domain/person';
import { useDraftDefaults } from './useDraftDefaults';

interface ItemEditorLauncher {
  addItem(direction: Direction): void;
  addItemForPerson(person: Person): void;
  editItem(item: LabeledItem): void;
  repeatItem(item: LabeledItem): void;
}

export function useItemEditorLauncher(): ItemEditorLauncher {
  const navigation = useNavigation();
  const createDefaults = useDraftDefaults();

  return {
    addItem: direction =>
      navigation.navigate('ItemEditor', {
        purpose: 'add',
        draft: createEmptyDraft(createDefaults(), direction),
      }),
    addItemForPerson: person =>
      navigation.navigate('ItemEditor', {
        purpose: 'addForPerson',
        draft: {
          ...createEmptyDraft(createDefaults(), 'lent'),
          person: toPersonReference(person),
        },
      }),
    editItem: item =>
      navigation.navigate('ItemEditor', {
        purpose: 'edit',
        draft: createEditDraft(createDefaults(), item),
      }),
    repeatItem: item =>
      navigation.navigate('ItemEditor', {
        purpose: 'add',
        draft: createRepeatDraft(createDefaults(), item),
      }),
  };
}
