import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Person } from '../../domain/person';
import { formatPhoneForDisplay } from '../../domain/phone';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

/** A longer name is set smaller, so that it does not fill the screen. */
const MAX_LARGE_NAME_LENGTH = 24;

interface Props {
  person: Person;
}

export function PersonIdentity({
  person: { id, name, phone },
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar personId={id} name={name} size="large" />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'header' : 'title'}
        >
          {name}
        </AppText>
        {phone !== null && (
          <AppText color="secondaryText" style={styles.phone}>
            {formatPhoneForDisplay(phone)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  text: { flex: 1 },
  // Right-to-left text would reverse the digit groups.
  phone: { alignSelf: 'flex-start', writingDirection: 'ltr' },
});
