export type CsvErrorCode = 'csvNotUtf8';
