import type { ReactElement } from 'react';
import { RestoreIntro } from '../../components/backup/RestoreIntro';
import { RestorePreview } from '../../components/backup/RestorePreview';
import { RestoreResult } from '../../components/backup/RestoreResult';
import { Button } from '../../components/common/Button';
import { ProgressState } from '../../components/common/ProgressState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { FileFailure } from '../../components/files/FileFailure';
import { useFormatter } from '../../hooks/useFormatter';
import { useRestoreFlow } from '../../hooks/useRestoreFlow';
import { useGetRecordCountsQuery } from '../../store/api/backupApi';
import { useCompleteWelcomeMutation } from '../../store/api/launchApi';
import type { RouteProps } from '../../types/navigation';

export function RestoreBackupScreen({
  navigation,
}: RouteProps<'RestoreBackup'>): ReactElement {
  const { t } = useFormatter();
  const {
    step,
    progress,
    isPicking,
    chooseFile,
    startMerge,
    startReplace,
    cancelStep,
  } = useRestoreFlow();
  const localCountsQuery = useGetRecordCountsQuery();
  const [completeWelcome] = useCompleteWelcomeMutation();

  // The welcome screen can be below this one, so going back is not enough.
  function openTabs(): void {
    completeWelcome();
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'intro':
        return <RestoreIntro isPicking={isPicking} onChooseFile={chooseFile} />;
      case 'validating':
      case 'restoring':
        return (
          <ScrollContent>
            <ProgressState
              icon="archive-restore"
              title={t(`backup:restore.${step.name}.title`)}
              message={t(`backup:restore.${step.name}.message`)}
              fraction={progress}
              onCancel={cancelStep}
            />
          </ScrollContent>
        );
      case 'preview':
        return (
          <QueryContent query={localCountsQuery} skeletonVariant="detail">
            {localCounts => (
              <RestorePreview
                backup={step.backup}
                fileName={step.fileName}
                localCounts={localCounts}
                isPicking={isPicking}
                onChooseFile={chooseFile}
                onMerge={() => startMerge(step.backup)}
                onReplace={() => startReplace(step.backup)}
              />
            )}
          </QueryContent>
        );
      case 'summary':
        return <RestoreResult summary={step.summary} onDone={openTabs} />;
      case 'failure':
        return (
          <FileFailure
            title={t('backup:restore.failure.title')}
            error={step.error}
            note={t('backup:restore.failure.note')}
          >
            <Button
              icon="file-input"
              label={t('backup:restore.chooseAnotherFile')}
              isBusy={isPicking}
              onPress={chooseFile}
            />
          </FileFailure>
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings:restoreBackup')} />
      {renderStep()}
    </Screen>
  );
}
