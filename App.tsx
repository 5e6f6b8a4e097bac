import { useState, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { FormatterProvider } from './src/components/providers/FormatterProvider';
import { DependenciesContext } from './src/hooks/useDependencies';
import { LaunchGate } from './src/navigation/LaunchGate';
import { createStore } from './src/store';
import type { Dependencies } from './src/types/dependencies';

interface Props {
  dependencies: Dependencies;
}

export function App({ dependencies }: Props): ReactElement {
  const [store] = useState(() => createStore(dependencies));
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <FormatterProvider>
              <LaunchGate />
            </FormatterProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}
