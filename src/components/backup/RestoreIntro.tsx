import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  isPicking: boolean;
  onChooseFile: () => void;
}

export function RestoreIntro({ isPicking, onChooseFile }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="archive-restore"
          sideIcons={['images', 'users']}
          title={t('backup:restore.intro.title')}
          message={t('backup:restore.intro.message')}
        />
        <Banner icon="shield-check" message={t('backup:restore.intro.note')} />
      </ScrollContent>
      <ActionBar>
        <Button
          icon="file-input"
          label={t('backup:restore.chooseFile')}
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      </ActionBar>
    </>
  );
}
