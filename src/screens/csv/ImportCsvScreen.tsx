import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ColumnEditor } from '../../components/csv/ColumnEditor';
import { DateOrderQuestion } from '../../components/csv/DateOrderQuestion';
import { ImportIntro } from '../../components/csv/ImportIntro';
import { ImportProgress } from '../../components/csv/ImportProgress';
import { ImportResult } from '../../components/csv/ImportResult';
import { PreviewStep } from '../../components/csv/PreviewStep';
import { FileFailure } from '../../components/files/FileFailure';
import { useCsvImport } from '../../hooks/useCsvImport';
import { useFormatter } from '../../hooks/useFormatter';

export function ImportCsvScreen(): ReactElement {
  const { t } = useFormatter();
  const {
    step,
    operation,
    progress,
    cancelOperation,
    chooseFile,
    changeOptions,
    importFile,
  } = useCsvImport();

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'intro':
        return <ImportIntro onChooseFile={chooseFile} />;
      case 'failure':
        return (
          <FileFailure title={t('csv:failedTitle')} error={step.error}>
            <Button label={t('csv:chooseAnotherFile')} onPress={chooseFile} />
          </FileFailure>
        );
      case 'columns':
        return (
          <ColumnEditor
            source={step.source}
            onConfirm={options => changeOptions(step.source, options)}
          />
        );
      case 'dateOrder':
        return (
          <DateOrderQuestion
            example={step.ambiguousDate}
            onSelect={dateOrder => changeOptions(step.source, { dateOrder })}
          />
        );
      case 'preview':
        return (
          <PreviewStep
            source={step.source}
            file={step.file}
            preview={step.preview}
            onChangeOptions={changes => changeOptions(step.source, changes)}
            onChooseFile={chooseFile}
            onImport={() => importFile(step.file)}
          />
        );
      case 'summary':
        return <ImportResult summary={step.summary} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings:importCsv')}>
        {operation === null && 'source' in step && (
          <IconButton
            icon="file-input"
            label={t('csv:chooseAnotherFile')}
            onPress={chooseFile}
          />
        )}
      </ScreenHeader>
      {operation === null ? (
        renderStep()
      ) : (
        <ImportProgress
          operation={operation}
          fraction={progress}
          onCancel={cancelOperation}
        />
      )}
    </Screen>
  );
}
