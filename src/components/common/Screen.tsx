import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACING.sm);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop, backgroundColor: colors.background },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
