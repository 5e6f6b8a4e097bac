import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { RestoreSummary, StagedBackup } from '../domain/backup/backup';
import {
  useMergeBackupMutation,
  useReplaceWithBackupMutation,
  useStageBackupMutation,
} from '../store/api/backupApi';
import { usePickDocumentMutation } from '../store/api/documentsApi';
import { clearAllListFilters } from '../store/listFiltersSlice';
import type { PickedDocument } from '../types/files';
import { useActionRunner } from './useActionRunner';
import { useTask } from './useTask';

type RestoreStep =
  | { name: 'intro' }
  | { name: 'validating' | 'restoring' }
  | { name: 'preview'; backup: StagedBackup; fileName: string }
  | { name: 'summary'; summary: RestoreSummary }
  | { name: 'failure'; error: unknown };

interface RestoreFlow {
  step: RestoreStep;
  progress: number;
  isPicking: boolean;
  chooseFile(): void;
  startMerge(backup: StagedBackup): void;
  startReplace(backup: StagedBackup): void;
  cancelStep(): void;
}

export function useRestoreFlow(): RestoreFlow {
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });
  const { progress, startTask, cancelTask } = useTask();
  const dispatch = useDispatch();
  const runAction = useActionRunner();
  const [pickDocument, { isLoading: isPicking }] = usePickDocumentMutation();
  const [stageBackup] = useStageBackupMutation();
  const [mergeBackup] = useMergeBackupMutation();
  const [replaceWithBackup] = useReplaceWithBackupMutation();

  async function startValidation(document: PickedDocument): Promise<void> {
    // Discards the backup of the current preview, if any.
    cancelTask();
    const task = startTask();
    setStep({ name: 'validating' });
    try {
      const backup = await stageBackup({ document, task }).unwrap();
      setStep({ name: 'preview', backup, fileName: document.name });
    } catch (error) {
      if (!task.signal.aborted) {
        setStep({ name: 'failure', error });
      }
    }
  }

  async function startRestore(
    restoreBackup: typeof mergeBackup,
    backup: StagedBackup,
  ): Promise<void> {
    const task = startTask();
    setStep({ name: 'restoring' });
    try {
      const summary = await restoreBackup({ backup, task }).unwrap();
      dispatch(clearAllListFilters());
      setStep({ name: 'summary', summary });
    } catch (error) {
      setStep(
        task.signal.aborted ? { name: 'intro' } : { name: 'failure', error },
      );
    }
  }

  function cancelStep(): void {
    cancelTask();
    // Validation can be inside a slow copy. A restore awaits its result, because
    // its transaction may already have committed.
    if (step.name === 'validating') {
      setStep({ name: 'intro' });
    }
  }

  return {
    step,
    progress,
    isPicking,
    chooseFile: () =>
      runAction(async () => {
        const document = await pickDocument().unwrap();
        if (document !== null) {
          startValidation(document);
        }
      }),
    startMerge: backup => startRestore(mergeBackup, backup),
    startReplace: backup => startRestore(replaceWithBackup, backup),
    cancelStep,
  };
}
