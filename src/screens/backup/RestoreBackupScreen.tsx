import type { ReactElement } from 'react';
import { RestoreFailure } from '../../components/backup/RestoreFailure';
import { RestoreIntro } from '../../components/backup/RestoreIntro';
import { RestorePreview } from '../../components/backup/RestorePreview';
import { RestoreResult } from '../../components/backup/RestoreResult';
import { ProgressState } from '../../components/common/ProgressState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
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
    state,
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
    switch (state.step) {
      case 'intro':
        return <RestoreIntro isPicking={isPicking} onChooseFile={chooseFile} />;
      case 'validating':
      case 'restoring':
        return (
          <ScrollContent>
            <ProgressState
              icon="archive-restore"
              title={t(`backup:restore.${state.step}.title`)}
              message={t(`backup:restore.${state.step}.message`)}
              fraction={progress}
              onCancel={cancelStep}
            />
          </ScrollContent>
        );
      case 'preview':
        return (
          <QueryContent query={localCountsQuery}>
            {localCounts => (
              <RestorePreview
                backup={state.backup}
                fileName={state.fileName}
                localCounts={localCounts}
                isPicking={isPicking}
                onChooseFile={chooseFile}
                onMerge={() => startMerge(state.backup)}
                onReplace={() => startReplace(state.backup)}
              />
            )}
          </QueryContent>
        );
      case 'summary':
        return <RestoreResult summary={state.summary} onDone={openTabs} />;
      case 'failure':
        return (
          <RestoreFailure
            error={state.error}
            isPicking={isPicking}
            onChooseFile={chooseFile}
          />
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
