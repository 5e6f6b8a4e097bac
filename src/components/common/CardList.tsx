import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';

function getRowKey(row: { id: string }): string {
  return row.id;
}

function renderSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards whose last row scrolls clear of the tab bar and the keyboard. */
export function CardList<Row extends { id: string }>(
  props: FlashListProps<Row>,
): ReactElement {
  const { tabBarClearance } = useBottomSpacing();
  return (
    <FlashList
      keyExtractor={getRowKey}
      ItemSeparatorComponent={renderSeparator}
      renderScrollComponent={KeyboardAwareScrollView}
      keyboardShouldPersistTaps="handled"
      // With the default, a row that is added at the top stays off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: tabBarClearance,
      }}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.sm },
});
