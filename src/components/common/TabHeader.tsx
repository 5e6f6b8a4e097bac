import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHT, SPACING } from '../../constants/layout';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A chip at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEIGHT.touchTarget + SPACING.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
