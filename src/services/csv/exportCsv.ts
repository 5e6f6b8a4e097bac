import Papa from 'papaparse';
import { countFieldUsage } from '../../db/csvQueries';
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
import { forEachStoredItemBatch } from '../batches';
import { getToday } from '../environment';
import { writeSnapshotFile } from '../files/snapshotFile';
import { assertPro } from '../pro/gates';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

interface CsvExport {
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
async function writeCsv(
  { cacheFiles }: Dependencies,
  executor: SqlExecutor,
  cachePath: string,
  task: Task,
): Promise<number> {
  const usage = await countFieldUsage(executor);
  const fields = [
    ...BASE_FIELDS,
    ...EXTRA_FIELDS.filter(field => usage[field] > 0),
  ];
  await cacheFiles.appendText(
    cachePath,
    BYTE_ORDER_MARK + formatLines([fields]),
  );

  await forEachStoredItemBatch(executor, task, items => {
    const rows = items
      .map(toCsvRecord)
      .map(record => fields.map(field => record[field]));
    return cacheFiles.appendText(cachePath, formatLines(rows));
  });
  return usage.itemCount;
}

export async function exportCsv(
  dependencies: Dependencies,
  task: Task,
): Promise<CsvExport> {
  const fileName = `backsoon-${getToday(dependencies)}.csv`;
  const { uri, result: itemCount } = await writeSnapshotFile(
    dependencies,
    fileName,
    async (executor, cachePath) => {
      await assertPro(executor, 'csvExport');
      return writeCsv(dependencies, executor, cachePath, task);
    },
  );
  return { file: { uri, fileName, mimeType: 'text/csv' }, itemCount };
}

export function shareCsv(
  { shareSheet }: Dependencies,
  file: SharedFile,
): Promise<ShareResult> {
  return shareSheet.shareFile(file);
}
