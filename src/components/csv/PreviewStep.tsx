import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type {
  ImportOptions,
  ImportPreview,
  ImportSource,
  ParsedFile,
} from '../../domain/csv/importModel';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardList } from '../common/CardList';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { FigureRow } from '../common/FigureRow';
import { ColumnEditor } from './ColumnEditor';
import { PreviewNotices } from './PreviewNotices';
import { PreviewOptions } from './PreviewOptions';
import { PreviewRow } from './PreviewRow';

const ROW_GROUPS = ['newRows', 'existingRows', 'rejectedRows'] as const;
type RowGroup = (typeof ROW_GROUPS)[number];

interface Props {
  source: ImportSource;
  file: ParsedFile;
  preview: ImportPreview;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
  onChooseFile: () => void;
  onImport: () => void;
}

/** Rejected rows are shown first, because only they need the user's attention. */
function getInitialGroup({ newRows, rejectedRows }: ImportPreview): RowGroup {
  if (rejectedRows.length > 0) {
    return 'rejectedRows';
  }
  return newRows.length > 0 ? 'newRows' : 'existingRows';
}

export function PreviewStep({
  source,
  file,
  preview,
  onChangeOptions,
  onChooseFile,
  onImport,
}: Props): ReactElement {
  const { t } = useFormatter();
  const [selectedGroup, setSelectedGroup] = useState(getInitialGroup(preview));
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const entries = useMemo(
    () =>
      preview[selectedGroup].map(row => ({ id: String(row.lineNumber), row })),
    [preview, selectedGroup],
  );
  const newCount = preview.newRows.length;

  usePreventRemove(isEditingColumns, () => setIsEditingColumns(false));

  if (isEditingColumns) {
    return <ColumnEditor source={source} onConfirm={onChangeOptions} />;
  }

  const header = (
    <>
      <Card variant="summary">
        <AppText variant="strong" color="onSummaryCard" numberOfLines={2}>
          {source.fileName}
        </AppText>
        <FigureRow
          figures={ROW_GROUPS.map(group => ({
            label: t(`csv:preview.groups.${group}`),
            value: preview[group].length,
          }))}
        />
      </Card>
      {newCount === 0 && <Banner message={t('csv:notices.nothingNew')} />}
      <PreviewOptions
        source={source}
        file={file}
        onEditColumns={() => setIsEditingColumns(true)}
        onChange={onChangeOptions}
      />
      <PreviewNotices source={source} preview={preview} />
      <ChipGroup label={t('csv:preview.groupsLabel')}>
        {ROW_GROUPS.filter(group => preview[group].length > 0).map(group => (
          <ChoiceChip
            key={group}
            label={t(`csv:preview.groups.${group}`)}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ChipGroup>
    </>
  );

  return (
    <>
      <CardList
        data={entries}
        ListHeaderComponent={header}
        renderItem={({ item }) => <PreviewRow row={item.row} />}
      />
      <ActionBar>
        {newCount === 0 ? (
          <Button label={t('csv:chooseAnotherFile')} onPress={onChooseFile} />
        ) : (
          <Button
            label={t('csv:preview.import', { count: newCount })}
            onPress={onImport}
          />
        )}
      </ActionBar>
    </>
  );
}
