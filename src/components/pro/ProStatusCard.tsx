import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/IconTile';
import { SpreadRow } from '../common/SpreadRow';

export function ProStatusCard(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { isPro } = useSettings();
  return (
    <Card variant="summary">
      <SpreadRow>
        <View style={styles.text}>
          <AppText variant="section" color="onSummaryCard">
            {t('pro:name')}
          </AppText>
          <AppText variant="secondary" color="summaryCardLabel">
            {isPro ? t('pro:unlocked') : t('pro:pitch')}
          </AppText>
        </View>
        {isPro ? (
          <IconTile icon="badge-check" tone="solidAccent" />
        ) : (
          <Chip
            variant="accent"
            label={t('pro:buy')}
            onPress={() => navigation.navigate('Paywall', { feature: null })}
          />
        )}
      </SpreadRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: '50%' },
});
