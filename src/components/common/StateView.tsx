import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface Props extends ComponentProps<typeof Illustration> {
  title: string;
  message: string;
  /** Controls or details below the message. */
  children?: ReactNode;
}

/** An empty, failed or completed state, centred in the available space. */
export function StateView({
  title,
  message,
  children,
  ...illustrationProps
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <View style={styles.group}>
        <AppText role="heading" variant="header" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  group: { gap: SPACING.sm },
});
