import { countRecords } from '../../db/backupQueries';
import type { RecordCounts } from '../../domain/backup/backup';
import type { Dependencies } from '../../types/dependencies';

export function readRecordCounts({
  database,
}: Dependencies): Promise<RecordCounts> {
  return database.runRead(countRecords);
}
