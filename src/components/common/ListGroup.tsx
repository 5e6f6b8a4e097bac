import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: Props): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View
                style={[styles.divider, { backgroundColor: colors.border }]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs, marginStart: SPACING.xs },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: 14 },
  divider: { height: 1 },
});
