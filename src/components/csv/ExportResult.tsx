import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';
import { ShareFileBar } from '../files/ShareFileBar';

interface Props {
  fileName: string;
  itemCount: number;
  isSharing: boolean;
  isShared: boolean;
  onShare: () => void;
}

export function ExportResult({
  fileName,
  itemCount,
  isSharing,
  isShared,
  onShare,
}: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  if (itemCount === 0) {
    return (
      <ScrollContent>
        <StateView
          icon="file-spreadsheet"
          sideIcons={['book-open', 'wrench']}
          title={t('csv:export.emptyTitle')}
          message={t('csv:export.emptyMessage')}
        >
          <Button label={t('common:done')} onPress={navigation.goBack} />
        </StateView>
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <StateView
          icon="check"
          title={t('csv:export.readyTitle')}
          message={t('csv:export.readyMessage')}
        >
          <ListGroup>
            <ListRow
              icon="file-spreadsheet"
              label={fileName}
              description={t('csv:export.itemCount', { count: itemCount })}
            />
          </ListGroup>
        </StateView>
      </ScrollContent>
      <ShareFileBar
        shareLabel={t(isShared ? 'csv:export.shareAgain' : 'csv:export.share')}
        isShared={isShared}
        isSharing={isSharing}
        onShare={onShare}
      />
    </>
  );
}
