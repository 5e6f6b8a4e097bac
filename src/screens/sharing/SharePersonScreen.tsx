import type { ReactElement } from 'react';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { PersonSharePreview } from '../../components/sharing/PersonSharePreview';
import { useFormatter } from '../../hooks/useFormatter';
import { useListActiveItemsOfPersonQuery } from '../../store/api/peopleApi';
import type { RouteProps } from '../../types/navigation';

export function SharePersonScreen({
  route,
}: RouteProps<'SharePerson'>): ReactElement {
  const { personId, name } = route.params;
  const { t } = useFormatter();
  const itemsQuery = useListActiveItemsOfPersonQuery(personId);
  return (
    <Screen>
      <ScreenHeader title={t('people:shareList')} />
      <QueryContent query={itemsQuery} skeletonVariant="detail">
        {items => <PersonSharePreview name={name} items={items} />}
      </QueryContent>
    </Screen>
  );
}
