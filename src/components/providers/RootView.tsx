import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../hooks/useTheme';

/** The layout direction follows the app's language, which can differ from the system's. */
export function RootView({ children }: PropsWithChildren): ReactElement {
  const { colors, direction, isDark } = useTheme();
  return (
    <GestureHandlerRootView
      style={[styles.root, { direction, backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
