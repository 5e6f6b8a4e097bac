import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../i18n/failures';
import { Button } from './Button';
import { StateView } from './StateView';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <StateView
      icon="circle-alert"
      tone="error"
      title={t('common:errorTitle')}
      message={translateError(t, error)}
    >
      <Button icon="rotate-ccw" label={t('common:retry')} onPress={onRetry} />
    </StateView>
  );
}
