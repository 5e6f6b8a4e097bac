import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { ProFeature } from '../domain/pro';
import { useLoadSettingsMutation } from '../store/api/settingsApi';
import { useErrorToast } from './useErrorToast';
import { useOverlayCloser } from './useOverlay';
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
 * the user has Pro once it has closed. A failed settings read shows a toast and
 * resolves to false.
 */
export function useProGate(): (feature: ProFeature) => Promise<boolean> {
  // Unlike a screen's navigation object, the container outlives the calling screen.
  const navigation = useRequiredContext(NavigationContainerRefContext);
  const showError = useErrorToast();
  const closeOverlays = useOverlayCloser();
  const [loadSettings] = useLoadSettingsMutation({
    selectFromResult: () => ({}),
  });

  return useCallback(
    async feature => {
      async function hasPro(): Promise<boolean> {
        const settings = await loadSettings().unwrap();
        return settings.isPro;
      }

      try {
        if (await hasPro()) {
          return true;
        }
        if (!(await closeOverlays())) {
          return false;
        }
        Keyboard.dismiss();
        navigation.navigate('Paywall', { feature });
        await waitUntilPaywallCloses(navigation);
        return await hasPro();
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [closeOverlays, loadSettings, navigation, showError],
  );
}
