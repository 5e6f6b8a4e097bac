import { upsertPeople } from '../../db/personRepository';
import {
  personDraftSchema,
  personReferenceSchema,
  type Person,
  type PersonDraft,
  type PersonReference,
} from '../../domain/person';
import { normalizePhone } from '../../domain/phone';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { resolvePerson } from './resolvePerson';

/** Adds the person, or edits the name and phone when `input.id` exists. */
export async function savePerson(
  dependencies: Dependencies,
  input: PersonDraft,
): Promise<Person> {
  const { id, name, phone } = personDraftSchema.parse(input);
  const { regionCode } = dependencies.device.getLocale();
  return commitChange(dependencies, async executor => {
    const storedPerson = await resolvePerson(dependencies, executor, {
      personId: id,
      name,
      contact: null,
    });
    const person = {
      ...storedPerson,
      name,
      phone: normalizePhone(phone, regionCode),
    };
    await upsertPeople(executor, [person]);
    return person;
  });
}

/** Resolves to the existing person when the contact was picked before. */
export async function addContact(
  dependencies: Dependencies,
  input: PersonReference,
): Promise<Person> {
  const reference = personReferenceSchema.parse(input);
  return commitChange(dependencies, executor =>
    resolvePerson(dependencies, executor, reference),
  );
}
