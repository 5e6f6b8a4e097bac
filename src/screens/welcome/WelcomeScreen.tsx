import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/common/ActionBar';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { AppMark } from '../../components/icons/AppMark';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { useCompleteWelcomeMutation } from '../../store/api/launchApi';
import type { RouteProps } from '../../types/navigation';

const FEATURES = [
  { key: 'record', icon: 'users' },
  { key: 'remind', icon: 'bell-ring' },
  { key: 'private', icon: 'shield-check' },
] as const;

export function WelcomeScreen({
  navigation,
}: RouteProps<'Welcome'>): ReactElement {
  const { t } = useFormatter();
  const [completeWelcome] = useCompleteWelcomeMutation();

  function openTabs(): void {
    completeWelcome();
    navigation.replace('Tabs');
  }

  return (
    <Screen>
      <ScrollContent>
        <Card variant="summary" style={styles.card}>
          <AppMark size={132} />
          <View>
            <AppText
              role="heading"
              variant="title"
              color="onSummaryCard"
              isCentered
            >
              {t('common:appName')}
            </AppText>
            <AppText color="summaryCardLabel" isCentered>
              {t('common:welcome.tagline')}
            </AppText>
          </View>
        </Card>
        <ListGroup>
          {FEATURES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              label={t(`common:welcome.features.${key}.title`)}
              description={t(`common:welcome.features.${key}.description`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:welcome.start')} onPress={openTabs} />
        <Button
          variant="plain"
          label={t('settings:restoreBackup')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingBottom: SPACING.xl,
  },
});
