import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SelectRow } from '../../components/common/SelectRow';
import { TabHeader } from '../../components/common/TabHeader';
import { RemindersOffBanner } from '../../components/items/RemindersOffBanner';
import { ProStatusCard } from '../../components/pro/ProStatusCard';
import { DataSettings } from '../../components/settings/DataSettings';
import { MessageSettings } from '../../components/settings/MessageSettings';
import { ProFeatureRow } from '../../components/settings/ProFeatureRow';
import { APPEARANCES, type Preferences } from '../../domain/settings';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useRestoreProMutation } from '../../store/api/proApi';
import { useUpdatePreferencesMutation } from '../../store/api/settingsApi';

export function SettingsScreen(): ReactElement {
  const { t } = useFormatter();
  const { device } = useDependencies();
  const navigation = useNavigation();
  const settings = useSettings();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const [restorePro, { isLoading: isRestoring }] = useRestoreProMutation();

  function changePreferences(changes: Partial<Preferences>): void {
    runAction(() => updatePreferences(changes).unwrap());
  }

  async function restorePurchase(): Promise<void> {
    const isRestored = await restorePro().unwrap();
    showToast({
      text: isRestored ? t('pro:restored') : t('pro:notice.nothingToRestore'),
      isError: !isRestored,
    });
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.settings')} />
      <ScrollContent hasTabBar>
        <ProStatusCard />
        <RemindersOffBanner />
        <MessageSettings onChange={changePreferences} />
        <DataSettings />
        <ListGroup title={t('settings:sections.personalize')}>
          <SelectRow
            icon="sun-moon"
            label={t('settings:appearance')}
            options={APPEARANCES.map(appearance => ({
              value: appearance,
              label: t(`settings:appearances.${appearance}`),
            }))}
            value={settings.appearance}
            onChange={appearance => changePreferences({ appearance })}
          />
          <ProFeatureRow
            feature="customCategories"
            icon="shapes"
            label={t('categories:title')}
            onPress={() => navigation.navigate('Categories')}
          />
        </ListGroup>
        <ListGroup title={t('settings:sections.about')}>
          <ListRow
            icon="shield-check"
            label={t('settings:privacy.title')}
            value={t('settings:privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          {!settings.isPro && (
            <ListRow
              icon="rotate-ccw"
              label={t('pro:restore')}
              value={isRestoring ? t('pro:waiting') : undefined}
              isDisabled={isRestoring}
              onPress={() => runAction(restorePurchase)}
            />
          )}
          <ListRow
            icon="info"
            label={t('settings:version')}
            value={device.appVersion}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
