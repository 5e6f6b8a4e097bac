import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface Props {
  shareLabel: string;
  /** Whether the user has chosen a share target. Done is offered only then. */
  isShared: boolean;
  isSharing: boolean;
  onShare: () => void;
}

export function ShareFileBar({
  shareLabel,
  isShared,
  isSharing,
  onShare,
}: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ActionBar>
      <ButtonRow>
        <Button
          variant={isShared ? 'outlined' : 'filled'}
          icon="share-2"
          label={shareLabel}
          isBusy={isSharing}
          onPress={onShare}
        />
        {isShared && (
          <Button label={t('common:done')} onPress={navigation.goBack} />
        )}
      </ButtonRow>
    </ActionBar>
  );
}
