import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../i18n/failures';
import { ActionBar } from '../common/ActionBar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  error: unknown;
  isPicking: boolean;
  onChooseFile: () => void;
}

export function RestoreFailure({
  error,
  isPicking,
  onChooseFile,
}: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="circle-alert"
          tone="error"
          title={t('backup:restore.failure.title')}
          message={translateError(t, error)}
        />
        <Banner
          icon="shield-check"
          message={t('backup:restore.failure.note')}
        />
      </ScrollContent>
      <ActionBar>
        <Button
          icon="file-input"
          label={t('backup:restore.chooseAnotherFile')}
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      </ActionBar>
    </>
  );
}
