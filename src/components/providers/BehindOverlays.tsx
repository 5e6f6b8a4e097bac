import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTopOverlayId } from '../../hooks/useOverlay';

/** Hides `children` from screen readers while a sheet or dialog is open. */
export function BehindOverlays({ children }: PropsWithChildren): ReactElement {
  const isCovered = useTopOverlayId() !== undefined;
  // A collapsed view would be created when `aria-hidden` changes, which reparents the screens.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
