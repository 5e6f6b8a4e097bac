import { addItem, buildPickedPhoto } from '../../../test/builders';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { markItemsReturned } from '../items/returns';
import { deletePerson } from './deletePerson';

test('refuses with the count of active items in both directions', async () => {
  const dependencies = await createTestDependencies();
  const { personId } = await addItem(dependencies, { direction: 'lent' });
  await addItem(dependencies, { direction: 'borrowed' });

  await expect(deletePerson(dependencies, personId)).rejects.toMatchObject({
    code: 'personHasActiveItems',
    details: { count: 2 },
  });
});

test('deletes the history and photos of that person only', async () => {
  const dependencies = await createTestDependencies();
  const photo = buildPickedPhoto(dependencies);
  const deletedItem = await addItem(dependencies, { personName: 'Sam', photo });
  const keptItem = await addItem(dependencies, { personName: 'Mia', photo });
  await markItemsReturned(dependencies, [deletedItem.id, keptItem.id]);

  await deletePerson(dependencies, deletedItem.personId);

  expect(await readStoredData(dependencies)).toMatchObject({
    people: [{ name: 'Mia' }],
    items: [{ id: keptItem.id }],
  });
  expect(await listPhotoFiles(dependencies)).toEqual([keptItem.photoPath]);
});
