export type CsvErrorCode =
  | 'csvNotUtf8'
  | 'csvFileTooLarge'
  | 'csvTooManyRows'
  | 'csvTooManyColumns'
  | 'csvTooFewColumns'
  | 'csvInvalidQuote'
  | 'csvNoRows';
