import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';

interface Props extends PropsWithChildren {
  hasTabBar?: boolean;
}

export function ScrollContent({
  hasTabBar = false,
  children,
}: Props): ReactElement {
  const { edgeOffset, tabBarClearance } = useBottomSpacing();
  const paddingBottom = hasTabBar ? tabBarClearance : edgeOffset;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
});
