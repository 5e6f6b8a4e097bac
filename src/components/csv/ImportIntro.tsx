import type { ReactElement } from 'react';
import { MAX_FILE_MEGABYTES } from '../../domain/csv/importModel';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  onChooseFile: () => void;
}

export function ImportIntro({ onChooseFile }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="file-input"
          sideIcons={['file-spreadsheet', 'users']}
          title={t('csv:intro.title')}
          message={t('csv:intro.message')}
        />
        <ListGroup>
          <ListRow
            icon="columns-3"
            label={t('csv:intro.columnsTitle')}
            description={t('csv:intro.columnsMessage')}
          />
          <ListRow
            icon="file-spreadsheet"
            label={t('csv:intro.formatTitle')}
            description={t('csv:intro.formatMessage', {
              limit: MAX_FILE_MEGABYTES,
            })}
          />
          <ListRow
            icon="shield-check"
            label={t('csv:intro.previewTitle')}
            description={t('csv:intro.previewMessage')}
          />
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button label={t('csv:chooseFile')} onPress={onChooseFile} />
      </ActionBar>
    </>
  );
}
