// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { createDatabase } from './src/db/database';
import { deleteCachedImages } from './src/platform/cachedImages';
import { createNativeDependencies } from './src/platform/nativeDependencies';
import { openSqliteConnection } from './src/platform/sqliteConnection';
import { returnItemFromNotification } from './src/services/reminders/notificationActions';

SplashScreen.preventAutoHideAsync();
deleteCachedImages().catch(console.warn);

// Created at module scope: a notification action runs this file without mounting Root.
const dependencies = createNativeDependencies({
  database: createDatabase(openSqliteConnection),
  returnItemWhileClosed: itemId =>
    returnItemFromNotification(dependencies, itemId),
});

function Root() {
  return <App dependencies={dependencies} />;
}

registerRootComponent(Root);
