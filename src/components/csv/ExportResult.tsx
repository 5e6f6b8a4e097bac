import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  fileName: string;
  itemCount: number;
  isSharing: boolean;
  wasShared: boolean;
  onShare: () => void;
}

export function ExportResult({
  fileName,
  itemCount,
  isSharing,
  wasShared,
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
      <ActionBar>
        <ButtonRow>
          <Button
            variant={wasShared ? 'outlined' : 'filled'}
            icon="share-2"
            label={t(wasShared ? 'csv:export.shareAgain' : 'csv:export.share')}
            isBusy={isSharing}
            onPress={onShare}
          />
          {wasShared && (
            <Button label={t('common:done')} onPress={navigation.goBack} />
          )}
        </ButtonRow>
      </ActionBar>
    </>
  );
}
