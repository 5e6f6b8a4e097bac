import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  assignColumn,
  findField,
  hasRequiredFields,
} from '../../domain/csv/columnMapping';
import { CSV_FIELDS, type CsvField } from '../../domain/csv/csvFormat';
import type {
  CsvColumn,
  ImportOptions,
  ImportSource,
} from '../../domain/csv/importModel';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { ScrollContent } from '../common/ScrollContent';
import { SwitchRow } from '../common/SwitchRow';
import { formatColumnName, formatExcerpt } from './previewText';

interface Props {
  source: ImportSource;
  onConfirm: (options: ImportOptions) => void;
}

export function ColumnEditor({ source, onConfirm }: Props): ReactElement {
  const { t } = useFormatter();
  const [options, setOptions] = useState(source.options);
  const [editedColumn, setEditedColumn] = useState<CsvColumn | null>(null);
  const { columns, headerRow, isHeaderRecognized } = source.table;
  const { mapping } = options;
  const isComplete = hasRequiredFields(mapping);

  function formatField(field: CsvField | null): string {
    return field === null ? t('csv:columns.unused') : t(`csv:fields.${field}`);
  }

  function renderColumn(column: CsvColumn): ReactElement {
    const field = findField(mapping, column.index);
    return (
      <ListRow
        key={column.index}
        label={formatColumnName(t, column, options)}
        description={formatExcerpt(column.example) || undefined}
        badge={
          <Badge
            label={formatField(field)}
            tone={field === null ? 'accent' : 'primary'}
          />
        }
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <View>
          <AppText role="heading" variant="section">
            {t('csv:columns.title')}
          </AppText>
          <AppText color="secondaryText">{t('csv:columns.message')}</AppText>
        </View>
        <ListGroup>{columns.map(renderColumn)}</ListGroup>
        {!isHeaderRecognized && (
          <ListGroup>
            <SwitchRow
              label={t('csv:columns.hasHeader', {
                lineNumber: headerRow.lineNumber,
              })}
              icon="columns-3"
              isOn={options.hasHeader}
              onChange={hasHeader => setOptions({ ...options, hasHeader })}
            />
          </ListGroup>
        )}
      </ScrollContent>
      <ActionBar>
        {!isComplete && <Banner message={t('csv:columns.required')} />}
        <Button
          label={t('csv:columns.confirm')}
          isDisabled={!isComplete}
          onPress={() => onConfirm(options)}
        />
      </ActionBar>
      {editedColumn !== null && (
        <OptionSheet
          title={formatColumnName(t, editedColumn, options)}
          options={[null, ...CSV_FIELDS].map(field => ({
            value: field,
            label: formatField(field),
          }))}
          selectedValue={findField(mapping, editedColumn.index)}
          onSelect={field =>
            setOptions({
              ...options,
              mapping: assignColumn(mapping, editedColumn.index, field),
            })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
