import type { ReactElement } from 'react';
import type {
  ImportOptions,
  ImportSource,
  ParsedFile,
} from '../../domain/csv/importModel';
import { DIRECTIONS } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SelectRow } from '../common/SelectRow';
import { listDateOrderOptions } from './dateOrderOptions';
import { formatExcerpt } from './previewText';

interface Props {
  source: ImportSource;
  file: ParsedFile;
  onEditColumns: () => void;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function PreviewOptions({
  source: { table, options },
  file: { dateChoice, validRows },
  onEditColumns,
  onChange,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <ListGroup>
      <ListRow
        icon="columns-3"
        label={t('csv:columns.label')}
        value={t('csv:columns.usedCount', {
          used: Object.keys(options.mapping).length,
          total: table.columns.length,
        })}
        onPress={onEditColumns}
      />
      {validRows.some(row => row.assumptions.includes('direction')) && (
        <SelectRow
          icon="arrow-down-up"
          label={t('csv:fields.direction')}
          options={DIRECTIONS.map(direction => ({
            value: direction,
            label: t(`editor:direction.${direction}`),
          }))}
          value={options.defaultDirection}
          onChange={defaultDirection => onChange({ defaultDirection })}
        />
      )}
      {dateChoice !== null && (
        <SelectRow
          icon="calendar"
          label={t('csv:dateOrder.label', {
            text: formatExcerpt(dateChoice.example.text),
          })}
          options={listDateOrderOptions(formatter, dateChoice.example)}
          value={dateChoice.order}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      )}
    </ListGroup>
  );
}
