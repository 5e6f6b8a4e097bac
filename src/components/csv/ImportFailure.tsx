import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../i18n/failures';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  error: unknown;
  onChooseFile: () => void;
}

export function ImportFailure({ error, onChooseFile }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="circle-alert"
          tone="error"
          title={t('csv:failedTitle')}
          message={translateError(t, error)}
        />
      </ScrollContent>
      <ActionBar>
        <Button label={t('csv:chooseAnotherFile')} onPress={onChooseFile} />
      </ActionBar>
    </>
  );
}
