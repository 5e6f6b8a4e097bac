import type { ReactElement } from 'react';
import type { ImportOperation } from '../../hooks/useCsvImport';
import { useFormatter } from '../../hooks/useFormatter';
import { ProgressState } from '../common/ProgressState';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  operation: ImportOperation;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ImportProgress({
  operation,
  fraction,
  onCancel,
}: Props): ReactElement {
  const { t } = useFormatter();
  const title = t(`csv:progress.${operation}`);
  // The transaction commits after its last progress report, too late to cancel.
  const isCommitting = operation === 'importing' && fraction === 1;
  return (
    <ScrollContent>
      {isCommitting ? (
        <StateView
          icon="file-input"
          title={title}
          message={t('csv:progress.finishing')}
        />
      ) : (
        <ProgressState
          icon="file-input"
          title={title}
          message={t('csv:progress.message')}
          fraction={fraction}
          onCancel={onCancel}
        />
      )}
    </ScrollContent>
  );
}
