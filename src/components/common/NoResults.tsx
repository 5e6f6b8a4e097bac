import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from './Button';
import { StateView } from './StateView';

interface Props {
  onClear: () => void;
}

export function NoResults({ onClear }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <StateView
      icon="search-x"
      tone="primary"
      title={t('common:noResults.title')}
      message={t('common:noResults.message')}
    >
      <Button
        variant="outlined"
        label={t('common:clearFilters')}
        onPress={onClear}
      />
    </StateView>
  );
}
