import { createTestDependencies } from '../../test/testDependencies';
import { updatePreferences } from './preferences';
import { readSettings } from './reads';

test('simultaneous updates keep each other and the remaining defaults', async () => {
  const dependencies = await createTestDependencies();

  await Promise.all([
    updatePreferences(dependencies, { messageLanguage: 'fr' }),
    updatePreferences(dependencies, { appearance: 'dark' }),
  ]);

  expect(await readSettings(dependencies)).toEqual({
    reminderHour: 9,
    templateTone: 'friendly',
    messageLanguage: 'fr',
    appearance: 'dark',
    isPro: false,
    lastBackupAt: null,
  });
});

test('refuses the reminder hour 24', async () => {
  const dependencies = await createTestDependencies();

  await expect(
    updatePreferences(dependencies, { reminderHour: 24 }),
  ).rejects.toMatchObject({ issues: [{ path: ['reminderHour'] }] });
});
