import { addItem } from '../../../test/builders';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { listAllPeople } from '../../db/personRepository';
import { readPersonSuggestions } from '../reads';
import { addContact, savePerson } from './savePerson';

const NATIONAL_PHONE = '0151 23456789';
const E164_PHONE = '+4915123456789';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ locale: { regionCode: 'DE' } });
});

function listPeople() {
  return dependencies.database.runRead(listAllPeople);
}

function pickSam(contactId: string, phone: string | null) {
  return addContact(dependencies, {
    name: 'Sam',
    personId: null,
    contact: { contactId, phone },
  });
}

describe('typed people', () => {
  test('stores the phone as E.164 by the device region', async () => {
    await savePerson(dependencies, {
      id: 'sam',
      name: 'Sam',
      phone: NATIONAL_PHONE,
    });

    expect(await listPeople()).toMatchObject([{ phone: '+4915123456789' }]);
  });

  test('a second person can have the same name', async () => {
    await savePerson(dependencies, { id: 'first', name: 'Sam', phone: '' });

    await addItem(dependencies, {
      person: { name: 'Sam', personId: 'second', contact: null },
    });

    expect(await listPeople()).toMatchObject([
      { id: 'first' },
      { id: 'second' },
    ]);
  });

  test('a typed name selects the first suggested namesake', async () => {
    await savePerson(dependencies, { id: 'older', name: 'José', phone: '' });
    await savePerson(dependencies, { id: 'newer', name: 'José', phone: '' });

    const { namesakes } = await readPersonSuggestions(dependencies, ' JOSE ');
    const { personId } = await addItem(dependencies, { personName: ' JOSE ' });

    expect(namesakes).toMatchObject([{ id: 'older' }, { id: 'newer' }]);
    expect(personId).toBe('older');
  });
});

describe('contacts', () => {
  test('the same contact reuses its person and keeps their edits', async () => {
    const { id } = await pickSam('contact-1', NATIONAL_PHONE);
    await savePerson(dependencies, {
      id,
      name: 'Sammy',
      phone: '+12025550123',
    });

    await pickSam('contact-1', NATIONAL_PHONE);

    expect(await listPeople()).toMatchObject([
      { id, name: 'Sammy', phone: '+12025550123' },
    ]);
  });

  test('the same contact supplies a phone that was missing', async () => {
    await pickSam('contact-1', null);

    await pickSam('contact-1', NATIONAL_PHONE);

    expect(await listPeople()).toMatchObject([{ phone: E164_PHONE }]);
  });

  test.each([E164_PHONE, null])(
    'a new contact links the typed namesake with the same phone %s',
    async phone => {
      await savePerson(dependencies, {
        id: 'typed',
        name: 'sam',
        phone: phone ?? '',
      });

      await pickSam('contact-1', phone);

      expect(await listPeople()).toMatchObject([
        { id: 'typed', contactId: 'contact-1' },
      ]);
    },
  );

  test('a contact links to the only namesake, who was typed without a phone', async () => {
    await addItem(dependencies, { personName: 'Sam' });

    await pickSam('contact-1', E164_PHONE);

    expect(await listPeople()).toMatchObject([
      { contactId: 'contact-1', phone: E164_PHONE },
    ]);
  });

  test('a changed contactId relinks the person with the same name and phone', async () => {
    await pickSam('contact-1', E164_PHONE);

    await pickSam('contact-2', NATIONAL_PHONE);

    expect(await listPeople()).toMatchObject([{ contactId: 'contact-2' }]);
  });

  test.each([
    [E164_PHONE, '+12025550123'],
    [null, null],
  ])(
    'two contacts of one name with the phones %s and %s stay two people',
    async (firstPhone, secondPhone) => {
      await pickSam('contact-1', firstPhone);

      await pickSam('contact-2', secondPhone);

      expect(await listPeople()).toMatchObject([
        { contactId: 'contact-1' },
        { contactId: 'contact-2' },
      ]);
    },
  );
});
