import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';

interface Props {
  label: string;
  children: ReactNode;
}

/** Choice chips that wrap, so that every choice stays visible. */
export function ChipGroup({ label, children }: Props): ReactElement {
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={styles.group}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
