import { addItem, buildJpegBytes, buildPickedPhoto } from '../../test/builders';
import { listPhotoFiles, readStoredData } from '../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../test/testDependencies';
import { deleteItem } from './items/deleteItem';
import { markItemsReturned } from './items/returns';
import { runLaunchMaintenance } from './launch';
import { deletePerson } from './people/deletePerson';

type Operation = (dependencies: TestDependencies) => Promise<unknown>;

/** `personName` also determines the person's id and the photo's content. */
function saveLoan(
  dependencies: TestDependencies,
  id: string,
  personName: string,
) {
  return addItem(dependencies, {
    id,
    dueDate: '2027-03-20',
    person: { name: personName, personId: personName, contact: null },
    photo: buildPickedPhoto(dependencies, buildJpegBytes(personName)),
  });
}

async function createFixture() {
  const dependencies = await createTestDependencies();
  await saveLoan(dependencies, 'active', 'Sam');
  await saveLoan(dependencies, 'returned', 'Ada');
  await markItemsReturned(dependencies, ['returned']);
  return dependencies;
}

async function readStateAfterLaunch(dependencies: TestDependencies) {
  dependencies.writeFaults.stopFailing();
  await runLaunchMaintenance(dependencies);
  return {
    ...(await readStoredData(dependencies)),
    photoFileCount: (await listPhotoFiles(dependencies)).length,
    notifications: await dependencies.notifier.getPendingNotifications(),
  };
}

describe.each<[string, Operation]>([
  ['adding an item', dependencies => saveLoan(dependencies, 'new', 'Mia')],
  ['editing an item', dependencies => saveLoan(dependencies, 'active', 'Mia')],
  ['deleting an item', dependencies => deleteItem(dependencies, 'active')],
  ['deleting a person', dependencies => deletePerson(dependencies, 'Ada')],
])('%s', (_description, runOperation) => {
  test.each(['failWriteAt', 'failWritesFrom'] as const)(
    'rejects with the old state or resolves with the new one, for %s each index',
    async faultName => {
      const reference = await createFixture();
      const oldState = await readStateAfterLaunch(reference);
      await runOperation(reference);
      const expectedStates = {
        rejected: oldState,
        fulfilled: await readStateAfterLaunch(reference),
      };
      const statuses = new Set<string>();

      for (let writeIndex = 0; ; writeIndex += 1) {
        const dependencies = await createFixture();
        dependencies.writeFaults[faultName](writeIndex);
        const [{ status }] = await Promise.allSettled([
          runOperation(dependencies),
        ]);
        if (dependencies.writeFaults.getFailureCount() === 0) {
          break;
        }
        statuses.add(status);

        expect(await readStateAfterLaunch(dependencies)).toEqual(
          expectedStates[status],
        );
      }

      expect([...statuses]).toEqual(['rejected', 'fulfilled']);
    },
  );
});
