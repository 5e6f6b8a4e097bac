import type { ReactElement } from 'react';
import type { RecordCounts } from '../../domain/backup/backup';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { RecordCountsCard } from './RecordCountsCard';

const FACTS = [
  { key: 'content', icon: 'images' },
  { key: 'destination', icon: 'share-2' },
  { key: 'privacy', icon: 'lock' },
] as const;

interface Props {
  counts: RecordCounts;
  onCreate: () => void;
}

export function BackupIntro({ counts, onCreate }: Props): ReactElement {
  const { t, formatRelativeDate } = useFormatter();
  const { lastBackupAt } = useSettings();
  return (
    <>
      <ScrollContent>
        <RecordCountsCard
          title={t('backup:create.onThisPhone')}
          description={
            lastBackupAt === null
              ? t('backup:create.noBackup')
              : t('backup:create.lastBackup', {
                  date: formatRelativeDate(toCalendarDate(lastBackupAt)),
                })
          }
          counts={counts}
        />
        <ListGroup>
          {FACTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              label={t(`backup:create.facts.${key}.title`)}
              description={t(`backup:create.facts.${key}.description`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button
          icon="archive"
          label={t('backup:create.start')}
          onPress={onCreate}
        />
      </ActionBar>
    </>
  );
}
