import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, error, hint, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          accessibilityLiveRegion="polite"
          variant="secondary"
          color="error"
        >
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="secondary" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
