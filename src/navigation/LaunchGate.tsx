import { useEffect, type ReactElement } from 'react';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { RootView } from '../components/providers/RootView';
import { ThemeProvider } from '../components/providers/ThemeProvider';
import { useDependencies } from '../hooks/useDependencies';
import { useFormatter } from '../hooks/useFormatter';
import { useListCategoriesQuery } from '../store/api/categoriesApi';
import { useIsFirstRunQuery } from '../store/api/launchApi';
import { useGetSettingsQuery } from '../store/api/settingsApi';
import { AppNavigation } from './AppNavigation';

/** Mounts the screens once the data that all of them rely on has loaded, and keeps it cached. */
export function LaunchGate(): ReactElement {
  const { t } = useFormatter();
  const { systemUi } = useDependencies();
  const settingsQuery = useGetSettingsQuery();
  const firstRunQuery = useIsFirstRunQuery();
  const queries = [settingsQuery, firstRunQuery, useListCategoriesQuery()];

  const appearance = settingsQuery.data?.appearance ?? 'system';
  const isLoaded = queries.every(query => query.data !== undefined);
  const error = queries.find(query => query.isError)?.error;
  const isSettled = isLoaded || error !== undefined;

  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);

  useEffect(() => {
    if (isSettled) {
      systemUi.hideLaunchScreen();
    }
  }, [isSettled, systemUi]);

  return (
    <ThemeProvider appearance={appearance}>
      <RootView>
        {isLoaded ? (
          <AppNavigation isFirstRun={firstRunQuery.data === true} />
        ) : (
          <Screen>
            <TabHeader title={t('common:appName')} />
            <QueryContent query={{ error }}>{() => null}</QueryContent>
          </Screen>
        )}
      </RootView>
    </ThemeProvider>
  );
}
