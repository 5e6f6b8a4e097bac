import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ErrorState } from '../../components/common/ErrorState';
import { ProgressState } from '../../components/common/ProgressState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ExportResult } from '../../components/csv/ExportResult';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useFormatter } from '../../hooks/useFormatter';
import { useTask } from '../../hooks/useTask';
import {
  useExportCsvMutation,
  useShareCsvMutation,
} from '../../store/api/csvApi';
import type { SharedFile } from '../../types/sharing';

export function ExportCsvScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { progress, startTask, cancelTask } = useTask();
  const [exportCsv, { data: csvExport, error }] = useExportCsvMutation();
  const [shareCsv, sharing] = useShareCsvMutation();
  const { isShared, shareFile } = useFileSharing((file: SharedFile) =>
    shareCsv(file).unwrap(),
  );

  const startExport = useLatestCallback(async () => {
    const task = startTask();
    const { data } = await exportCsv(task);
    if (data !== undefined && data.itemCount > 0 && !task.signal.aborted) {
      await shareFile(data.file);
    }
  });

  function cancelExport(): void {
    cancelTask();
    navigation.goBack();
  }

  useEffect(() => {
    startExport();
  }, [startExport]);

  function renderStep(): ReactElement {
    if (csvExport !== undefined) {
      return (
        <ExportResult
          fileName={csvExport.file.fileName}
          itemCount={csvExport.itemCount}
          isShared={isShared}
          isSharing={sharing.isLoading}
          onShare={() => shareFile(csvExport.file)}
        />
      );
    }
    if (error !== undefined && error.code !== 'cancelled') {
      return (
        <ScrollContent>
          <ErrorState error={error} onRetry={startExport} />
        </ScrollContent>
      );
    }
    return (
      <ScrollContent>
        <ProgressState
          icon="file-spreadsheet"
          title={t('csv:export.progressTitle')}
          message={t('csv:export.progressMessage')}
          fraction={progress}
          onCancel={cancelExport}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings:exportCsv')} />
      {renderStep()}
    </Screen>
  );
}
