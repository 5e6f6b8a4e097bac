import './emulatePhone';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../App';
import { getLayoutDirection } from '../src/domain/language';
import type { Dependencies } from '../src/types/dependencies';
import { acquireTabLock } from './acquireTabLock';
import { loadFonts, showAppIcon } from './nativeAssets';
import { getPageElement, setLaunchMessage } from './page';
import { ControlPanel } from './panel/ControlPanel';
import {
  applyProOption,
  applyResetOption,
  applySeedOption,
} from './previewData';
import { createPreviewDependencies } from './previewDependencies';
import { getOptions } from './previewOptions';
import { addFaultInjection } from './standIns/previewDatabase';
import { applyTextScale } from './textScale';

function renderApp(dependencies: Dependencies): void {
  const { language, textScale } = getOptions();
  applyTextScale(textScale);
  // react-native-web resolves start and end from `dir`, as a phone does from its language.
  const localeProps = { lang: language, dir: getLayoutDirection(language) };
  registerRootComponent(() => (
    <View style={StyleSheet.absoluteFill} {...localeProps}>
      <App dependencies={dependencies} />
    </View>
  ));
}

async function startPreview(): Promise<void> {
  showAppIcon();
  await Promise.all([acquireTabLock(), loadFonts()]);
  await applyResetOption();
  const dependencies = await createPreviewDependencies();
  if (getOptions().database !== 'unavailable') {
    await applySeedOption(dependencies);
    await applyProOption(dependencies);
  }
  renderApp({
    ...dependencies,
    database: addFaultInjection(dependencies.database),
  });
  createRoot(getPageElement('panel')).render(
    <ControlPanel dependencies={dependencies} />,
  );
}

function showLaunchError({ message }: Error | ErrorEvent): void {
  setLaunchMessage(`The preview could not start.\n${message}`);
}

window.addEventListener('error', showLaunchError);
startPreview().catch(showLaunchError);
