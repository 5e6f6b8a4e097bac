import type { ImportOptions } from '../src/domain/csv/importModel';
import { exportCsv, shareCsv } from '../src/services/csv/exportCsv';
import { importCsv } from '../src/services/csv/importCsv';
import { previewImport } from '../src/services/csv/planImport';
import { readCsv } from '../src/services/csv/readCsv';
import type { DeviceLocale } from '../src/types/device';
import { listAllItems } from './storedData';
import type { TestDependencies } from './testDependencies';
import { createTestTask } from './testTask';

export const GERMAN_LOCALE: Partial<DeviceLocale> = {
  languageTags: ['de-DE'],
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

export async function exportCsvText(dependencies: TestDependencies) {
  const { file } = await exportCsv(dependencies, createTestTask());
  await shareCsv(dependencies, file);
  return dependencies.shareSheet.sharedFiles.at(-1)!.content.toString();
}

export async function readCsvContent(
  dependencies: TestDependencies,
  content: string | Uint8Array,
) {
  dependencies.documentPicker.selectDocument('loans.csv', content);
  const document = (await dependencies.documentPicker.pickDocument())!;
  return readCsv(dependencies, { document, task: createTestTask() });
}

export async function checkCsvText(
  dependencies: TestDependencies,
  text: string,
  changes?: Partial<ImportOptions>,
) {
  const source = await readCsvContent(dependencies, text);
  return previewImport(dependencies, {
    source: { ...source, options: { ...source.options, ...changes } },
    task: createTestTask(),
  });
}

/** Rejects when the import would ask for the date order. */
export async function previewCsvText(
  dependencies: TestDependencies,
  text: string,
  changes?: Partial<ImportOptions>,
) {
  const result = await checkCsvText(dependencies, text, changes);
  if ('ambiguousDate' in result) {
    throw new Error(`date ${result.ambiguousDate.text} needs a dateOrder`);
  }
  return result;
}

export function listStoredItems({ database }: TestDependencies) {
  return database.runRead(listAllItems);
}

/** Resolves to all items that are stored after the import. */
export async function importCsvText(
  dependencies: TestDependencies,
  text: string,
  changes?: Partial<ImportOptions>,
) {
  const { file } = await previewCsvText(dependencies, text, changes);
  await importCsv(dependencies, { file, task: createTestTask() });
  return listStoredItems(dependencies);
}
