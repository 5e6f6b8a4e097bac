import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { hasRequiredFields } from '../domain/csv/columnMapping';
import type {
  AmbiguousDate,
  ImportOptions,
  ImportPreview,
  ImportSource,
  ImportSummary,
  ParsedFile,
} from '../domain/csv/importModel';
import { toFailure } from '../domain/errors';
import {
  useImportCsvMutation,
  usePreviewImportMutation,
  useReadCsvMutation,
} from '../store/api/csvApi';
import { usePickDocumentMutation } from '../store/api/documentsApi';
import { clearAllListFilters } from '../store/listFiltersSlice';
import { useActionRunner } from './useActionRunner';
import { useTask } from './useTask';

type ImportStep =
  | { name: 'intro' }
  | { name: 'failure'; error: unknown }
  | { name: 'columns'; source: ImportSource }
  | { name: 'dateOrder'; source: ImportSource; ambiguousDate: AmbiguousDate }
  | {
      name: 'preview';
      source: ImportSource;
      file: ParsedFile;
      preview: ImportPreview;
    }
  | { name: 'summary'; summary: ImportSummary };

export type ImportOperation = 'reading' | 'checking' | 'importing';

interface CsvImport {
  step: ImportStep;
  /** The running operation. Cancelling it returns to `step`. */
  operation: ImportOperation | null;
  progress: number;
  cancelOperation(): void;
  chooseFile(): Promise<void>;
  changeOptions(
    source: ImportSource,
    changes: Partial<ImportOptions>,
  ): Promise<void>;
  importFile(file: ParsedFile): Promise<void>;
}

export function useCsvImport(): CsvImport {
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const [operation, setOperation] = useState<ImportOperation | null>(null);
  const { progress, startTask, cancelTask } = useTask();
  const dispatch = useDispatch();
  const runAction = useActionRunner();
  const [pickDocument, { isLoading: isPicking }] = usePickDocumentMutation();
  const [readCsv] = useReadCsvMutation();
  const [previewImport] = usePreviewImportMutation();
  const [importCsv] = useImportCsvMutation();

  async function advanceStep(
    loadStep: () => Promise<ImportStep>,
  ): Promise<void> {
    try {
      setStep(await loadStep());
    } catch (error) {
      if (toFailure(error).code !== 'cancelled') {
        throw error;
      }
    } finally {
      setOperation(null);
    }
  }

  async function checkRows(source: ImportSource): Promise<ImportStep> {
    setOperation('checking');
    const result = await previewImport({ source, task: startTask() }).unwrap();
    return 'ambiguousDate' in result
      ? { name: 'dateOrder', source, ...result }
      : { name: 'preview', source, ...result };
  }

  async function openFile(): Promise<ImportStep> {
    const document = await pickDocument().unwrap();
    if (document === null) {
      return step;
    }
    setOperation('reading');
    const source = await readCsv({ document, task: startTask() }).unwrap();
    return hasRequiredFields(source.options.mapping)
      ? checkRows(source)
      : { name: 'columns', source };
  }

  async function saveRows(file: ParsedFile): Promise<ImportStep> {
    setOperation('importing');
    const summary = await importCsv({ file, task: startTask() }).unwrap();
    dispatch(clearAllListFilters());
    return { name: 'summary', summary };
  }

  async function chooseFile(): Promise<void> {
    if (!isPicking) {
      await advanceStep(openFile).catch((error: unknown) =>
        setStep({ name: 'failure', error }),
      );
    }
  }

  return {
    step,
    operation,
    progress,
    cancelOperation: cancelTask,
    chooseFile,
    changeOptions(source, changes) {
      const options = { ...source.options, ...changes };
      return runAction(() =>
        advanceStep(() => checkRows({ ...source, options })),
      );
    },
    importFile: file => runAction(() => advanceStep(() => saveRows(file))),
  };
}
