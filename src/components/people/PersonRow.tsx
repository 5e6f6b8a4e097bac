import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { PersonSummary } from '../../domain/person';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { SpreadRow } from '../common/SpreadRow';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

interface Props {
  person: PersonSummary;
}

function PersonSummaryRow({ person }: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { id, name, lentCount, borrowedCount, overdueCount } = person;
  const countsText =
    lentCount + borrowedCount === 0
      ? t('people:nothingOut')
      : t('people:counts', { lentCount, borrowedCount });
  const overdueText =
    overdueCount === 0 ? null : t('people:overdue', { count: overdueCount });

  return (
    <Touchable
      aria-label={[name, countsText, overdueText]
        .filter(Boolean)
        .join(t('common:listSeparator'))}
      onPress={() => navigation.navigate('PersonDetail', { personId: id })}
    >
      <Card style={styles.card}>
        <Avatar personId={id} name={name} size="medium" />
        <View style={styles.body}>
          <SpreadRow>
            <View style={styles.text}>
              <AppText variant="strong" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="secondary" color="secondaryText">
                {countsText}
              </AppText>
            </View>
            {overdueText !== null && (
              <Badge tone="solidError" label={overdueText} />
            )}
          </SpreadRow>
        </View>
        <Icon name="chevron-right" color="secondaryText" size={18} />
      </Card>
    </Touchable>
  );
}

export const PersonRow = memo(PersonSummaryRow, isEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  body: { flex: 1 },
  text: { maxWidth: '100%', paddingVertical: 2 },
});
