import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

export function EmptyBackupState(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StateView
        icon="archive"
        sideIcons={['images', 'users']}
        title={t('backup:create.empty.title')}
        message={t('backup:create.empty.message')}
      >
        <Button
          label={t('backup:create.empty.action')}
          onPress={navigation.goBack}
        />
      </StateView>
    </ScrollContent>
  );
}
