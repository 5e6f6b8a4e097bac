import { CSV_FIELDS, type CsvField } from './csvFormat';
import {
  MAX_COLUMN_COUNT,
  type ColumnMapping,
  type CsvColumn,
  type CsvRow,
  type CsvTable,
  type ImportOptions,
} from './importModel';
import { toKeyword, type Vocabulary } from './vocabulary';

// "Name" is a header of both fields, and is the title only when another column is the person.
const REQUIRED_FIELDS: CsvField[] = ['person', 'title'];
const FIELDS_BY_PRIORITY = [...new Set([...REQUIRED_FIELDS, ...CSV_FIELDS])];

const HEADER_QUALIFIER = /(?:\(([^()]*)\)|(\p{Sc}))$/u;

/** Splits a header such as "Amount (EUR)" or "Amount €". `qualifier` is empty when it has none. */
export function splitHeader(header: string): {
  name: string;
  qualifier: string;
} {
  const text = header.normalize('NFKC');
  const match = HEADER_QUALIFIER.exec(text);
  return {
    name: text.slice(0, match?.index),
    qualifier: match?.[1] ?? match?.[2] ?? '',
  };
}

/** Keeps a qualifier that is part of a known header, as in "Date (due)". */
function toHeaderKeyword(
  header: string,
  { headersByField }: Vocabulary,
): string {
  const keyword = toKeyword(header);
  const isKnown = [...headersByField.values()].some(keywords =>
    keywords.includes(keyword),
  );
  return isKnown ? keyword : toKeyword(splitHeader(header).name);
}

export function matchHeaders(
  headers: string[],
  vocabulary: Vocabulary,
): ColumnMapping {
  const keywords = headers
    .slice(0, MAX_COLUMN_COUNT)
    .map(header => toHeaderKeyword(header, vocabulary));
  const mapping: ColumnMapping = {};
  for (const field of FIELDS_BY_PRIORITY) {
    const columnIndex = vocabulary.headersByField
      .get(field)
      ?.map(header => keywords.indexOf(header))
      .find(index => index >= 0 && findField(mapping, index) === null);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  return mapping;
}

export function findField(
  mapping: ColumnMapping,
  columnIndex: number,
): CsvField | null {
  return CSV_FIELDS.find(field => mapping[field] === columnIndex) ?? null;
}

/** Moves `field` to the column. A null `field` leaves the column unused. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(mapping).filter(([, index]) => index !== columnIndex),
  );
  return field === null
    ? otherColumns
    : { ...otherColumns, [field]: columnIndex };
}

export function hasRequiredFields(mapping: ColumnMapping): boolean {
  return REQUIRED_FIELDS.every(field => mapping[field] !== undefined);
}

/** Returns an empty string when `field` has no column. */
export function getCell(
  row: CsvRow,
  mapping: ColumnMapping,
  field: CsvField,
): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** A header such as "Type" or "Status" does not reveal that its column holds directions. */
function findDirectionColumn(
  { columns, rows }: CsvTable,
  mapping: ColumnMapping,
  { directionByWord }: Vocabulary,
): CsvColumn | undefined {
  return columns.find(
    ({ index, example }) =>
      example !== '' &&
      REQUIRED_FIELDS.every(field => mapping[field] !== index) &&
      rows.every(
        ({ cells }) =>
          !cells[index] || directionByWord.has(toKeyword(cells[index])),
      ),
  );
}

export function detectOptions(
  table: CsvTable,
  vocabulary: Vocabulary,
): ImportOptions {
  const mapping = matchHeaders(table.headerRow.cells, vocabulary);
  const directionIndex =
    mapping.direction ?? findDirectionColumn(table, mapping, vocabulary)?.index;
  const personHeader = toKeyword(getCell(table.headerRow, mapping, 'person'));
  return {
    mapping:
      directionIndex === undefined
        ? mapping
        : assignColumn(mapping, directionIndex, 'direction'),
    hasHeader: true,
    dateOrder: null,
    defaultDirection: vocabulary.lenderHeaders.includes(personHeader)
      ? 'borrowed'
      : 'lent',
  };
}
