import { addItem } from '../../../test/builders';
import { createTestDependencies } from '../../../test/testDependencies';
import { changeDueDate } from './dueDate';

test.each(['2027-03-11', null])(
  'changing the due date from %s leaves one reminder on the new date',
  async dueDate => {
    const dependencies = await createTestDependencies();
    const { id } = await addItem(dependencies, { dueDate });

    await changeDueDate(dependencies, { itemId: id, dueDate: '2027-03-18' });

    expect(await dependencies.notifier.getPendingNotifications()).toMatchObject(
      [{ triggerAt: '2027-03-18T09:00:00.000Z' }],
    );
  },
);

test('refuses a due date before the loan date', async () => {
  const dependencies = await createTestDependencies();
  const { id } = await addItem(dependencies, { loanDate: '2027-03-05' });

  await expect(
    changeDueDate(dependencies, { itemId: id, dueDate: '2027-03-04' }),
  ).rejects.toMatchObject({ code: 'dueBeforeLoan' });
});
