import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateView } from '../../components/common/StateView';
import { ProOffer } from '../../components/pro/ProOffer';
import { PurchaseBar } from '../../components/pro/PurchaseBar';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useToastDismissal } from '../../hooks/useToast';
import type { RouteProps } from '../../types/navigation';

export function PaywallScreen({
  navigation,
  route,
}: RouteProps<'Paywall'>): ReactElement {
  const { t } = useFormatter();
  const { isPro } = useSettings();
  useToastDismissal();
  return (
    <Screen>
      <ScreenHeader exitAction="close" />
      <ScrollContent>
        {isPro ? (
          <StateView
            icon="badge-check"
            sideIcons={['infinity', 'archive']}
            title={t('pro:success.title')}
            message={t('pro:success.message')}
          >
            <Button
              label={t('pro:success.continue')}
              onPress={navigation.goBack}
            />
          </StateView>
        ) : (
          <ProOffer lockedFeature={route.params.feature} />
        )}
      </ScrollContent>
      {!isPro && <PurchaseBar />}
    </Screen>
  );
}
