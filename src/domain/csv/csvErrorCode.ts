export type CsvErrorCode =
  | 'csvNotUtf8'
  | 'csvFileTooLarge'
  | 'csvTooManyRows'
  | 'csvTooManyColumns'
  | 'csvTooFewColumns'
  | 'csvRowTooLong'
  | 'csvInvalidQuote'
  | 'csvSeveralTables'
  | 'csvNoRows';
