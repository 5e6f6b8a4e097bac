import type { ReactElement } from 'react';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ItemTicket } from '../../components/sharing/ItemTicket';
import { SharePreview } from '../../components/sharing/SharePreview';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetItemQuery } from '../../store/api/itemsApi';
import type { RouteProps } from '../../types/navigation';

export function ShareItemScreen({
  route,
}: RouteProps<'ShareItem'>): ReactElement {
  const { t } = useFormatter();
  const itemQuery = useGetItemQuery(route.params.itemId);
  return (
    <Screen>
      <ScreenHeader title={t('items:actions.shareImage')} />
      <QueryContent query={itemQuery} skeletonVariant="detail">
        {item => (
          <SharePreview
            items={[item]}
            renderCard={onPhotoLoadEnd => (
              <ItemTicket
                item={item}
                onPhotoLoadEnd={() => onPhotoLoadEnd(item)}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
