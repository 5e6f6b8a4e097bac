import { listAllPeople } from '../../db/personRepository';
import type {
  AmbiguousDate,
  ImportPreview,
  ImportSource,
  ParsedFile,
  ParsedRow,
  RejectedRow,
} from '../../domain/csv/importModel';
import { LANGUAGES } from '../../domain/language';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Task } from '../../types/task';
import { createDeviceFormatter } from '../environment';
import { splitTask } from '../progress';
import { findExistingRows } from './findExistingRows';
import { matchCategories, type CategoryMatches } from './matchCategories';
import { matchPeople, type PersonMatch } from './matchPeople';
import { parseRows } from './parseRows';

export interface ImportPlan {
  preview: ImportPreview;
  additions: { row: ParsedRow; match: PersonMatch }[];
  categories: CategoryMatches;
}

type PreviewResult =
  | { ambiguousDate: AmbiguousDate }
  | { file: ParsedFile; preview: ImportPreview };

function rejectAmbiguousPerson({
  lineNumber,
  title,
  personName,
}: ParsedRow): RejectedRow {
  return {
    lineNumber,
    title,
    reason: 'ambiguousPerson',
    cell: { field: 'person', text: personName },
  };
}

/** Matches `file` with the stored records, and writes nothing. */
export async function planImport(
  dependencies: Dependencies,
  executor: SqlExecutor,
  file: ParsedFile,
  task: Task,
): Promise<ImportPlan> {
  const [peopleTask, itemsTask] = splitTask(task);
  const now = dependencies.clock.getNow().toISOString();
  const storedPeople = await listAllPeople(executor);
  const matchByRow = await matchPeople(file, storedPeople, now, peopleTask);
  const existingRows = await findExistingRows(executor, matchByRow, itemsTask);

  const additions: ImportPlan['additions'] = [];
  const rejectedRows = [...file.invalidRows];
  for (const row of file.validRows) {
    const match = matchByRow.get(row);
    if (match === undefined) {
      rejectedRows.push(rejectAmbiguousPerson(row));
    } else if (!existingRows.has(row)) {
      additions.push({ row, match });
    }
  }
  rejectedRows.sort((first, second) => first.lineNumber - second.lineNumber);

  const newRows = additions.map(({ row }) => row);
  // In an export, "Jardin" is a custom category, unless this device displays Garden so.
  const languages = file.isOwnExport
    ? [createDeviceFormatter(dependencies).language]
    : LANGUAGES;
  const categories = await matchCategories(executor, newRows, languages);
  return {
    additions,
    categories,
    preview: {
      newRows,
      existingRows: file.validRows.filter(row => existingRows.has(row)),
      rejectedRows,
      unknownCategoryNames: categories.unknownCategoryNames,
      movedToMoneyCount: categories.movedToMoneyCount,
      hasMoneyWithQuantity: categories.hasMoneyWithQuantity,
    },
  };
}

export async function previewImport(
  dependencies: Dependencies,
  { source, task }: { source: ImportSource; task: Task },
): Promise<PreviewResult> {
  const [parsingTask, planningTask] = splitTask(task);
  const result = await parseRows(dependencies, source, parsingTask);
  if ('ambiguousDate' in result) {
    return result;
  }
  const { preview } = await dependencies.database.runRead(executor =>
    planImport(dependencies, executor, result, planningTask),
  );
  return { file: result, preview };
}
