import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ProFeatureRow } from './ProFeatureRow';

export function DataSettings(): ReactElement {
  const { t, formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const { isPro, lastBackupAt } = useSettings();
  const backupStatus =
    lastBackupAt === null
      ? t('settings:noBackup')
      : t('settings:lastBackup', {
          date: formatRelativeDate(toCalendarDate(lastBackupAt)),
        });

  return (
    <ListGroup title={t('settings:sections.data')}>
      <ProFeatureRow
        feature="backup"
        icon="archive"
        label={t('settings:createBackup')}
        description={isPro ? backupStatus : undefined}
        onPress={() => navigation.navigate('CreateBackup')}
      />
      <ListRow
        icon="archive-restore"
        label={t('settings:restoreBackup')}
        onPress={() => navigation.navigate('RestoreBackup')}
      />
      <ProFeatureRow
        feature="csvExport"
        icon="file-spreadsheet"
        label={t('settings:exportCsv')}
        onPress={() => navigation.navigate('ExportCsv')}
      />
      <ListRow
        icon="file-input"
        label={t('settings:importCsv')}
        onPress={() => navigation.navigate('ImportCsv')}
      />
    </ListGroup>
  );
}
