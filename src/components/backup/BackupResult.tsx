import type { ReactElement } from 'react';
import type { BackupFile } from '../../domain/backup/backup';
import { useFormatter } from '../../hooks/useFormatter';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';
import { ShareFileBar } from '../files/ShareFileBar';
import { MissingPhotosBanner } from './MissingPhotosBanner';
import { RecordCountsCard } from './RecordCountsCard';

interface Props {
  file: BackupFile;
  /** Whether the user has chosen a share target for `file`. */
  isShared: boolean;
  isSharing: boolean;
  onShare: () => void;
}

export function BackupResult({
  file,
  isShared,
  isSharing,
  onShare,
}: Props): ReactElement {
  const { t } = useFormatter();
  const status = isShared ? 'shared' : 'unshared';
  return (
    <>
      <ScrollContent>
        <MissingPhotosBanner titles={file.missingPhotoTitles} />
        <StateView
          icon={isShared ? 'check' : 'share-2'}
          tone={isShared ? 'solidPrimary' : 'accent'}
          title={t(`backup:create.${status}.title`)}
          message={t(`backup:create.${status}.message`)}
        />
        <RecordCountsCard
          title={t('backup:create.inThisBackup')}
          description={file.fileName}
          counts={file.counts}
        />
      </ScrollContent>
      <ShareFileBar
        shareLabel={t(`backup:create.${status}.action`)}
        isShared={isShared}
        isSharing={isSharing}
        onShare={onShare}
      />
    </>
  );
}
