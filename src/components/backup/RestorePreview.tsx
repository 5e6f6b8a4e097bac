import type { ReactElement } from 'react';
import {
  hasAnyRecord,
  type RecordCounts,
  type StagedBackup,
} from '../../domain/backup/backup';
import { toCalendarDate } from '../../domain/calendarDate';
import { useDialog } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { RecordCountsCard } from './RecordCountsCard';

const FACTS_WITH_LOCAL_DATA = [
  { key: 'merge', icon: 'plus' },
  { key: 'replace', icon: 'repeat' },
] as const;
const FACTS_WITHOUT_LOCAL_DATA = [
  { key: 'verified', icon: 'shield-check' },
  { key: 'reminders', icon: 'bell' },
] as const;
const COUNT_NAMES = [
  'itemCount',
  'personCount',
  'photoCount',
  'customCategoryCount',
] as const;

interface Props {
  backup: StagedBackup;
  fileName: string;
  localCounts: RecordCounts;
  isPicking: boolean;
  onChooseFile: () => void;
  onMerge: () => void;
  onReplace: () => void;
}

export function RestorePreview({
  backup,
  fileName,
  localCounts,
  isPicking,
  onChooseFile,
  onMerge,
  onReplace,
}: Props): ReactElement {
  const { t, formatDate } = useFormatter();
  const showDialog = useDialog();
  const hasLocalData = hasAnyRecord(localCounts);
  const facts = hasLocalData ? FACTS_WITH_LOCAL_DATA : FACTS_WITHOUT_LOCAL_DATA;

  async function confirmReplace(): Promise<void> {
    const records = COUNT_NAMES.filter(name => localCounts[name] > 0)
      .map(name =>
        t(`backup:restore.confirm.${name}`, { count: localCounts[name] }),
      )
      .map(line => `• ${line}`)
      .join('\n');
    const isConfirmed = await showDialog({
      title: t('backup:restore.confirm.title'),
      message: t('backup:restore.confirm.message', { records }),
      confirmLabel: t('backup:restore.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onReplace();
    }
  }

  return (
    <>
      <ScrollContent>
        <RecordCountsCard
          title={t('backup:restore.backupDate', {
            date: formatDate(toCalendarDate(backup.exportedAt)),
          })}
          description={fileName}
          counts={backup.counts}
        />
        <ListGroup
          title={hasLocalData ? t('backup:restore.hasLocalData') : undefined}
        >
          {facts.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              label={t(`backup:restore.facts.${key}.title`)}
              description={t(`backup:restore.facts.${key}.description`)}
            />
          ))}
        </ListGroup>
        <Button
          variant="plain"
          label={t('backup:restore.chooseAnotherFile')}
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      </ScrollContent>
      <ActionBar>
        {hasLocalData ? (
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('backup:restore.replace')}
              onPress={confirmReplace}
            />
            <Button label={t('backup:restore.merge')} onPress={onMerge} />
          </ButtonRow>
        ) : (
          <Button
            icon="archive-restore"
            label={t('backup:restore.start')}
            onPress={onReplace}
          />
        )}
      </ActionBar>
    </>
  );
}
