import { type ReactElement } from 'react';
import { BackupIntro } from '../../components/backup/BackupIntro';
import { BackupResult } from '../../components/backup/BackupResult';
import { EmptyBackupState } from '../../components/backup/EmptyBackupState';
import { ErrorState } from '../../components/common/ErrorState';
import { ProgressState } from '../../components/common/ProgressState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { hasAnyRecord, type BackupFile } from '../../domain/backup/backup';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useFormatter } from '../../hooks/useFormatter';
import { useTask } from '../../hooks/useTask';
import {
  useCreateBackupMutation,
  useGetRecordCountsQuery,
  useShareBackupMutation,
} from '../../store/api/backupApi';

export function CreateBackupScreen(): ReactElement {
  const { t } = useFormatter();
  const { progress, startTask, cancelTask } = useTask();
  const countsQuery = useGetRecordCountsQuery();
  const [createBackup, { data: createdFile, error, isLoading: isCreating }] =
    useCreateBackupMutation();
  const [shareBackup, { isLoading: isSharing }] = useShareBackupMutation();
  const { isShared, shareFile } = useFileSharing((file: BackupFile) =>
    shareBackup(file).unwrap(),
  );

  async function startBackup(): Promise<void> {
    const task = startTask();
    const { data: file } = await createBackup(task);
    if (file !== undefined && !task.signal.aborted) {
      shareFile(file);
    }
  }

  function renderStep(): ReactElement {
    if (isCreating) {
      return (
        <ScrollContent>
          <ProgressState
            icon="archive"
            title={t('backup:create.progress.title')}
            message={t('backup:create.progress.message')}
            fraction={progress}
            onCancel={cancelTask}
          />
        </ScrollContent>
      );
    }
    if (error !== undefined && error.code !== 'cancelled') {
      return (
        <ScrollContent>
          <ErrorState error={error} onRetry={startBackup} />
        </ScrollContent>
      );
    }
    if (createdFile !== undefined) {
      return (
        <BackupResult
          file={createdFile}
          isShared={isShared}
          isSharing={isSharing}
          onShare={() => shareFile(createdFile)}
        />
      );
    }
    return (
      <QueryContent query={countsQuery} skeletonVariant="detail">
        {counts =>
          hasAnyRecord(counts) ? (
            <BackupIntro counts={counts} onCreate={startBackup} />
          ) : (
            <EmptyBackupState />
          )
        }
      </QueryContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings:createBackup')} />
      {renderStep()}
    </Screen>
  );
}
