import { createTestDependencies } from '../../test/testDependencies';
import { shareImage } from './shareImage';

const TARGET = { current: null };

test('shares the captured image from the internal cache', async () => {
  const dependencies = await createTestDependencies({ isPro: true });

  await shareImage(dependencies, TARGET);

  expect(dependencies.shareSheet.sharedFiles).toMatchObject([
    {
      uri: expect.stringContaining('/cache/temporary/'),
      mimeType: 'image/png',
      content: Buffer.from('captured view'),
    },
  ]);
});

test('requires Pro', async () => {
  const dependencies = await createTestDependencies();

  await expect(shareImage(dependencies, TARGET)).rejects.toMatchObject({
    code: 'proRequired',
    details: { feature: 'imageExport' },
  });
});
