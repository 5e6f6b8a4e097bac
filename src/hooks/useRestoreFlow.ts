import { useState } from 'react';
import type { RestoreSummary, StagedBackup } from '../domain/backup/backup';
import {
  useMergeBackupMutation,
  usePickBackupMutation,
  useReplaceWithBackupMutation,
  useStageBackupMutation,
} from '../store/api/backupApi';
import type { PickedDocument } from '../types/files';
import type { Task } from '../types/task';
import { useActionRunner } from './useActionRunner';
import { useTask } from './useTask';

type RestoreState =
  | { step: 'intro' }
  | { step: 'validating' | 'restoring' }
  | { step: 'preview'; backup: StagedBackup; fileName: string }
  | { step: 'summary'; summary: RestoreSummary }
  | { step: 'failure'; error: unknown };

interface RestoreFlow {
  state: RestoreState;
  progress: number;
  isPicking: boolean;
  chooseFile(): void;
  startMerge(backup: StagedBackup): void;
  startReplace(backup: StagedBackup): void;
  cancelStep(): void;
}

export function useRestoreFlow(): RestoreFlow {
  const [state, setState] = useState<RestoreState>({ step: 'intro' });
  const { progress, startTask, cancelTask } = useTask();
  const runAction = useActionRunner();
  const [pickBackup, { isLoading: isPicking }] = usePickBackupMutation();
  const [stageBackup] = useStageBackupMutation();
  const [mergeBackup] = useMergeBackupMutation();
  const [replaceWithBackup] = useReplaceWithBackupMutation();

  async function runStep(
    step: 'validating' | 'restoring',
    getNextState: (task: Task) => Promise<RestoreState>,
  ): Promise<void> {
    const task = startTask();
    setState({ step });
    try {
      // A restore that commits despite a late Cancel still shows its summary.
      setState(await getNextState(task));
    } catch (error) {
      if (!task.signal.aborted) {
        setState({ step: 'failure', error });
      }
    }
  }

  function startValidation(document: PickedDocument): void {
    // Discards the backup of the current preview, if any.
    cancelTask();
    runStep('validating', async task => ({
      step: 'preview',
      backup: await stageBackup({ document, task }).unwrap(),
      fileName: document.name,
    }));
  }

  function startRestore(
    restoreBackup: typeof mergeBackup,
    backup: StagedBackup,
  ): void {
    runStep('restoring', async task => ({
      step: 'summary',
      summary: await restoreBackup({ backup, task }).unwrap(),
    }));
  }

  return {
    state,
    progress,
    isPicking,
    chooseFile: () =>
      runAction(async () => {
        const document = await pickBackup().unwrap();
        if (document !== null) {
          startValidation(document);
        }
      }),
    startMerge: backup => startRestore(mergeBackup, backup),
    startReplace: backup => startRestore(replaceWithBackup, backup),
    cancelStep: () => {
      cancelTask();
      setState({ step: 'intro' });
    },
  };
}
