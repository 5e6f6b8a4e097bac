import type { ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import {
  toPersonReference,
  type Person,
  type PersonReference,
} from '../../domain/person';
import { useFormatter } from '../../hooks/useFormatter';
import { usePersonSuggestions } from '../../hooks/usePersonSuggestions';
import { ChipRow } from '../common/ChipRow';
import { ChoiceChip } from '../common/ChoiceChip';

const PHONE_SUFFIX_LENGTH = 4;

interface Props {
  /** Narrows the chips. It is empty unless the user typed the name. */
  typedName: string;
  selectedPersonId: string | null;
  onSelect: (reference: PersonReference) => void;
}

/** Distinguishes people of the same name by phone suffix, or else by creation order. */
function getChipLabel(person: Person, people: Person[]): string {
  const namesakes = people.filter(({ name }) => name === person.name);
  if (namesakes.length === 1) {
    return person.name;
  }
  // The id breaks a tie between equal creation times.
  const ordinal = namesakes.filter(
    ({ createdAt, id }) => createdAt + id <= person.createdAt + person.id,
  ).length;
  return `${person.name} · ${person.phone?.slice(-PHONE_SUFFIX_LENGTH) ?? ordinal}`;
}

export function PersonChips({
  typedName,
  selectedPersonId,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useFormatter();
  const { namesakes, recentPeople } = usePersonSuggestions(typedName);
  const [matchedPerson] = namesakes;
  const people = [
    ...namesakes,
    ...recentPeople.filter(
      person => !namesakes.some(({ id }) => id === person.id),
    ),
  ];
  const selectedPerson = people.find(
    ({ id }) => id === (selectedPersonId ?? matchedPerson?.id),
  );

  if (people.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {people.map(person => (
        <ChoiceChip
          key={person.id}
          label={getChipLabel(person, people)}
          isSelected={person === selectedPerson}
          onPress={() => onSelect(toPersonReference(person))}
        />
      ))}
      {matchedPerson && (
        <ChoiceChip
          icon="user-plus"
          label={t('editor:namesake', { name: matchedPerson.name })}
          isSelected={selectedPerson === undefined}
          onPress={() =>
            onSelect({
              name: typedName,
              personId: generateUuid(),
              contact: null,
            })
          }
        />
      )}
    </ChipRow>
  );
}
