import { buildItem, insertItems } from '../../test/itemRecords';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../test/testDependencies';
import type { ReturnRequest } from '../domain/request';
import { buildRequestMessage } from '../i18n/requestMessage';
import { createDeviceFormatter } from './environment';
import { readItem } from './reads';
import { openRequest } from './requests';

const REQUEST: ReturnRequest = {
  messenger: 'sms',
  phone: '+4915123456789',
  text: 'Hi Sam',
  itemIds: ['drill'],
};

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ now: '2027-03-10T08:00Z' });
  await insertItems(dependencies, [
    { id: 'drill', updatedAt: '2027-03-01T08:00:00.000Z' },
  ]);
});

test.each([
  ['sms', 'ios', 'sms:+4915123456789&body'],
  ['sms', 'android', 'sms:+4915123456789?body'],
  ['whatsApp', 'android', 'https://wa.me/4915123456789?text'],
] as const)(
  'the %s link on %s carries URL and template syntax in a title unchanged',
  async (messenger, operatingSystem, expectedPrefix) => {
    dependencies = await createTestDependencies({ operatingSystem });
    const title = 'Salt & "pepper" #2 +50% 🧂 {{name}} $t(x)';
    const text = buildRequestMessage(
      createDeviceFormatter(dependencies),
      'friendly',
      'Sam',
      [buildItem({ title })],
    );

    await openRequest(dependencies, { ...REQUEST, messenger, text });

    const [url = ''] = dependencies.linkOpener.openedUrls;
    const [prefix, encodedText = ''] = url.split('=');
    expect(prefix).toBe(expectedPrefix);
    expect(encodedText).not.toMatch(/[ &#+?"]/);
    expect(decodeURIComponent(encodedText)).toBe(
      `Hi Sam, hope all is well! Could I have my ${title} back? I lent it on 1 Mar. Thanks!`,
    );
  },
);

test.each([null, '0151 23456789', '+491'])(
  'WhatsApp with the phone %j opens the share chooser',
  async phone => {
    await openRequest(dependencies, {
      ...REQUEST,
      messenger: 'whatsApp',
      phone,
    });

    expect(dependencies.shareSheet.sharedTexts).toEqual(['Hi Sam']);
    expect(dependencies.linkOpener.openedUrls).toEqual([]);
  },
);

test.each(['sms', 'whatsApp'] as const)(
  'without an app for %s, copies the text and opens no web page',
  async messenger => {
    dependencies.linkOpener.handledSchemes = ['https'];

    expect(await openRequest(dependencies, { ...REQUEST, messenger })).toBe(
      'copied',
    );
    expect(dependencies.clipboard.text).toBe('Hi Sam');
    expect(dependencies.linkOpener.openedUrls).toEqual([]);
  },
);

test('records lastAskedAt without changing updatedAt', async () => {
  await openRequest(dependencies, REQUEST);

  expect(await readItem(dependencies, 'drill')).toMatchObject({
    lastAskedAt: '2027-03-10T08:00:00.000Z',
    updatedAt: '2027-03-01T08:00:00.000Z',
  });
});

test('records nothing when the share chooser is cancelled', async () => {
  dependencies.shareSheet.result = 'cancelled';

  await openRequest(dependencies, {
    ...REQUEST,
    messenger: 'whatsApp',
    phone: null,
  });

  expect((await readItem(dependencies, 'drill')).lastAskedAt).toBeNull();
});

test('reports an opened messenger even when lastAskedAt cannot be written', async () => {
  dependencies.writeFaults.failWritesFrom(0);

  expect(await openRequest(dependencies, REQUEST)).toBe('opened');
});
