/** The `backup` translation namespace has a sentence for each code. */
export type BackupErrorCode =
  | 'notABackup'
  | 'backupTruncated'
  | 'backupMalformed'
  | 'backupTooNew'
  | 'backupInvalidPerson'
  | 'backupInvalidCategory'
  | 'backupInvalidItem'
  | 'backupInvalidField'
  | 'backupDuplicateId'
  | 'backupBrokenReference'
  | 'backupOrphanPhoto'
  | 'backupDamagedPhoto'
  | 'backupTooLarge'
  | 'backupTooManyRecords'
  | 'backupValueTooLarge'
  | 'backupNestedTooDeeply';
