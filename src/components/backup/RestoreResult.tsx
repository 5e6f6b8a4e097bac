import type { ReactElement } from 'react';
import type { RestoreSummary } from '../../domain/backup/backup';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { ActionBar } from '../common/ActionBar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FigureRow } from '../common/FigureRow';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  summary: RestoreSummary;
  onDone: () => void;
}

export function RestoreResult({
  summary: { addedCount, updatedCount, skippedCount },
  onDone,
}: Props): ReactElement {
  const { t } = useFormatter();
  const { isPro } = useSettings();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="check"
          title={t('backup:restore.summary.title')}
          message={t('backup:restore.summary.message')}
        />
        <Card variant="summary">
          <FigureRow
            figures={[
              { label: t('backup:restore.summary.added'), value: addedCount },
              {
                label: t('backup:restore.summary.updated'),
                value: updatedCount,
              },
              {
                label: t('backup:restore.summary.skipped'),
                value: skippedCount,
              },
            ]}
          />
        </Card>
        {!isPro && (
          <Banner tone="accent" message={t('backup:restore.summary.proNote')} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:done')} onPress={onDone} />
      </ActionBar>
    </>
  );
}
