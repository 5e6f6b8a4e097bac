import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useNotificationEvents } from '../hooks/useNotificationEvents';
import { CreateBackupScreen } from '../screens/backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { ExportCsvScreen } from '../screens/csv/ExportCsvScreen';
import { ImportCsvScreen } from '../screens/csv/ImportCsvScreen';
import { HistoryScreen } from '../screens/items/HistoryScreen';
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen';
import { ItemEditorScreen } from '../screens/items/ItemEditorScreen';
import { PhotoScreen } from '../screens/items/PhotoScreen';
import { PersonDetailScreen } from '../screens/people/PersonDetailScreen';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { CategoriesScreen } from '../screens/settings/CategoriesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ShareItemScreen } from '../screens/sharing/ShareItemScreen';
import { SharePersonScreen } from '../screens/sharing/SharePersonScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { StackRoutes } from '../types/navigation';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

interface Props {
  isFirstRun: boolean;
}

export function MainStack({ isFirstRun }: Props): ReactElement {
  useBackgroundSync();
  useNotificationEvents();

  return (
    <Stack.Navigator
      initialRouteName={isFirstRun ? 'Welcome' : 'Tabs'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen
        name="Photo"
        component={PhotoScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen
        name="PersonDetail"
        component={PersonDetailScreen}
        // On iOS 26, the full-screen back swipe would take the swipe of a row.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ShareItem" component={ShareItemScreen} />
      <Stack.Screen name="SharePerson" component={SharePersonScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="CreateBackup" component={CreateBackupScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      <Stack.Screen name="ExportCsv" component={ExportCsvScreen} />
      <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
      {/* Not native modals: on iOS those cover sheets, dialogs and toasts. */}
      <Stack.Group
        screenOptions={{
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }}
      >
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
