export type BackupErrorCode = 'notABackup';
