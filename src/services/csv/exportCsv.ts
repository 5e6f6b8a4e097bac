import Papa from 'papaparse';
import { countFieldUsage } from '../../db/csvQueries';
import { forEachItemBatch } from '../../db/itemRepository';
import {
  BASE_FIELDS,
  EXTRA_FIELDS,
  FORMULA_PATTERN,
  toCsvRecord,
} from '../../domain/csv/csvFormat';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { SharedFile, ShareResult } from '../../types/sharing';
import type { Task } from '../../types/task';
import { getToday } from '../environment';
import { classifyWriteError } from '../files/storageError';
import { prepareTemporaryPath } from '../files/temporaryFiles';
import { assertPro } from '../pro/gates';
import { reportProgress } from '../reportProgress';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

export interface CsvExport {
  file: SharedFile;
  itemCount: number;
}

function formatLines(rows: unknown[][]): string {
  return (
    Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN }) +
    LINE_END
  );
}

/** Resolves to the number of items written. */
async function writeItems(
  executor: SqlExecutor,
  appendText: (text: string) => Promise<void>,
  task: Task,
): Promise<number> {
  const usage = await countFieldUsage(executor);
  const fields = [
    ...BASE_FIELDS,
    ...EXTRA_FIELDS.filter(field => usage[field] > 0),
  ];
  await appendText(BYTE_ORDER_MARK + formatLines([fields]));

  let writtenCount = 0;
  await forEachItemBatch(executor, async items => {
    const rows = items
      .map(toCsvRecord)
      .map(record => fields.map(field => record[field]));
    await appendText(formatLines(rows));
    writtenCount += items.length;
    await reportProgress(task, writtenCount / usage.itemCount);
  });
  return writtenCount;
}

/** Writes all items to a temporary file. One read operation makes it a consistent snapshot. */
export async function exportCsv(
  dependencies: Dependencies,
  task: Task,
): Promise<CsvExport> {
  const { cacheFiles, database } = dependencies;
  const fileName = `backsoon-${getToday(dependencies)}.csv`;
  const path = await prepareTemporaryPath(dependencies, fileName);
  try {
    const itemCount = await database.runRead(async executor => {
      await assertPro(executor, 'csvExport');
      return writeItems(
        executor,
        text => cacheFiles.appendText(path, text),
        task,
      );
    });
    const uri = cacheFiles.getFileUri(path);
    return { file: { uri, fileName, mimeType: 'text/csv' }, itemCount };
  } catch (error) {
    const classifiedError = await classifyWriteError(dependencies, error);
    await Promise.allSettled([cacheFiles.deleteFile(path)]);
    throw classifiedError;
  }
}

export function shareCsv(
  { shareSheet }: Dependencies,
  file: SharedFile,
): Promise<ShareResult> {
  return shareSheet.shareFile(file);
}
