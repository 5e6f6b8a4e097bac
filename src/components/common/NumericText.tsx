import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { DIGIT_FONT } from '../../constants/typography';
import { AppText } from './AppText';

const DIGIT_RUN = /(\d+)/;

interface Props extends ComponentProps<typeof AppText> {
  children: string;
}

/** Sets only the digits in the mono face, whose spaces and punctuation are too wide. */
export function NumericText({ children, ...textProps }: Props): ReactElement {
  return (
    <AppText {...textProps}>
      {children.split(DIGIT_RUN).map((part, index) =>
        DIGIT_RUN.test(part) ? (
          <Text key={index} style={styles.digits}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: DIGIT_FONT },
});
