import { v4 as generateUuid } from 'uuid';
import {
  findPerson,
  findPersonByContactId,
  listPeopleByName,
  upsertPeople,
} from '../../db/personRepository';
import type { Person, PersonReference } from '../../domain/person';
import { normalizePhone } from '../../domain/phone';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';

type PersonFields = Omit<Person, 'createdAt'>;

async function addPerson(
  { clock }: Dependencies,
  executor: SqlExecutor,
  fields: PersonFields,
): Promise<Person> {
  const person = { ...fields, createdAt: clock.getNow().toISOString() };
  await upsertPeople(executor, [person]);
  return person;
}

/**
 * Selects the person whom a contact with an unknown id stands for: the one with its
 * phone, as after a restore, or else the only namesake if that was typed without a phone.
 * A contact without a phone matches the first such typed namesake.
 */
function selectNamesake(
  namesakes: Person[],
  phone: string | null,
): Person | undefined {
  const typedPerson = namesakes.find(
    person => person.phone === null && person.contactId === null,
  );
  if (phone === null) {
    return typedPerson;
  }
  return (
    namesakes.find(person => person.phone === phone) ??
    (namesakes.length === 1 ? typedPerson : undefined)
  );
}

async function resolveContact(
  dependencies: Dependencies,
  executor: SqlExecutor,
  name: string,
  contact: NonNullable<PersonReference['contact']>,
): Promise<Person> {
  const { contactId } = contact;
  const phone = normalizePhone(
    contact.phone ?? '',
    dependencies.device.getLocale().regionCode,
  );
  const knownPerson =
    (await findPersonByContactId(executor, contactId)) ??
    selectNamesake(await listPeopleByName(executor, name), phone);
  if (knownPerson === undefined) {
    return addPerson(dependencies, executor, {
      id: generateUuid(),
      name,
      phone,
      contactId,
    });
  }
  const linkedPerson = {
    ...knownPerson,
    contactId,
    phone: knownPerson.phone ?? phone,
  };
  await upsertPeople(executor, [linkedPerson]);
  return linkedPerson;
}

/** Resolves to the person that the reference identifies, adding one when none exists. */
export async function resolvePerson(
  dependencies: Dependencies,
  executor: SqlExecutor,
  { name, personId, contact }: PersonReference,
): Promise<Person> {
  if (contact !== null) {
    return resolveContact(dependencies, executor, name, contact);
  }
  const knownPerson =
    personId === null
      ? (await listPeopleByName(executor, name))[0]
      : await findPerson(executor, personId);
  return (
    knownPerson ??
    addPerson(dependencies, executor, {
      id: personId ?? generateUuid(),
      name,
      phone: null,
      contactId: null,
    })
  );
}
