import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { translateError } from '../../i18n/failures';
import { ActionBar } from '../common/ActionBar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

function renderError(message: string): ReactElement {
  return <Banner tone="error" icon="circle-alert" message={message} />;
}

export function PurchaseBar(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const flow = usePurchaseFlow();
  const { displayPrice, error, isTransacting, isWaiting, notice } = flow;

  function renderStatus(): ReactElement | null {
    if (error !== undefined) {
      return renderError(translateError(t, error));
    }
    switch (notice) {
      case null:
        return null;
      case 'unreachable':
        return renderError(t('errors:storeUnreachable'));
      case 'refused':
        return renderError(t('pro:notice.refused'));
      default:
        return <Banner message={t(`pro:notice.${notice}`)} />;
    }
  }

  function renderMainButton(): ReactElement {
    if (isWaiting) {
      return (
        <Button isBusy label={t('pro:waiting')} onPress={flow.startPurchase} />
      );
    }
    if (displayPrice === undefined) {
      return (
        <Button
          icon="rotate-ccw"
          label={t('common:retry')}
          onPress={flow.retryPrice}
        />
      );
    }
    if (notice === 'unreachable') {
      return (
        <Button
          icon="rotate-ccw"
          label={t('common:retry')}
          onPress={flow.startPurchase}
        />
      );
    }
    return (
      <Button
        label={t('pro:unlock', { price: displayPrice })}
        onPress={flow.startPurchase}
      />
    );
  }

  return (
    <ActionBar>
      {renderStatus()}
      {renderMainButton()}
      {isWaiting ? (
        <Button
          variant="plain"
          label={t('common:exit.cancel')}
          onPress={isTransacting ? flow.stopWaiting : navigation.goBack}
        />
      ) : (
        <Button
          variant="plain"
          label={t('pro:restore')}
          onPress={flow.startRestore}
        />
      )}
    </ActionBar>
  );
}
