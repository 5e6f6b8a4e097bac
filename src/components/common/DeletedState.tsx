import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../i18n/failures';
import { Button } from './Button';
import { StateView } from './StateView';

interface Props {
  error: unknown;
}

/** Shown when a notification or an earlier screen leads to a deleted record. */
export function DeletedState({ error }: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <StateView
      icon="search-x"
      tone="primary"
      title={t('items:detail.missingTitle')}
      message={translateError(t, error)}
    >
      <Button
        label={t('items:backToList')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </StateView>
  );
}
