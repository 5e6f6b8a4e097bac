import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { ProFeature } from '../domain/pro';
import { useLazyGetSettingsQuery } from '../store/api/settingsApi';
import { useRequiredContext } from './useRequiredContext';

function waitUntilPaywallCloses(
  navigation: NavigationContainerRef<ParamListBase>,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = navigation.addListener('state', () => {
      if (
        !navigation
          .getRootState()
          ?.routes.some(route => route.name === 'Paywall')
      ) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/**
 * Returns a function that opens the paywall for a free user, and resolves to whether
 * the user has Pro once it has closed.
 */
export function useProGate(): (feature: ProFeature) => Promise<boolean> {
  // Unlike a screen's navigation object, the container outlives the calling screen.
  const navigation = useRequiredContext(NavigationContainerRefContext);
  const [getSettings] = useLazyGetSettingsQuery({
    selectFromResult: () => ({}),
  });

  return useCallback(
    async feature => {
      async function hasPro(): Promise<boolean> {
        const { data: settings } = await getSettings();
        return settings?.isPro === true;
      }

      if (await hasPro()) {
        return true;
      }
      navigation.navigate('Paywall', { feature });
      await waitUntilPaywallCloses(navigation);
      return hasPro();
    },
    [getSettings, navigation],
  );
}
