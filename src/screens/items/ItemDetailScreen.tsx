import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ItemDetails } from '../../components/detail/ItemDetails';
import type { Item } from '../../domain/item';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDialog } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemEditorLauncher } from '../../hooks/useItemEditorLauncher';
import { useScreenCloser } from '../../hooks/useScreenCloser';
import { useToast } from '../../hooks/useToast';
import {
  useDeleteItemMutation,
  useGetItemQuery,
} from '../../store/api/itemsApi';
import type { RouteProps } from '../../types/navigation';

export function ItemDetailScreen({
  route,
}: RouteProps<'ItemDetail'>): ReactElement {
  const { t } = useFormatter();
  const closeScreen = useScreenCloser();
  const showDialog = useDialog();
  const showToast = useToast();
  const runAction = useActionRunner();
  const { editItem } = useItemEditorLauncher();
  const [deleteItem] = useDeleteItemMutation();
  const itemQuery = useGetItemQuery(route.params.itemId);

  async function confirmAndDelete({ id, title }: Item): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('common:deleteTitle', { name: title }),
      message: t('items:detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteItem(id).unwrap();
      showToast({ text: t('common:deleted', { name: title }) });
      closeScreen();
    }
  }

  return (
    <Screen>
      <ScreenHeader>
        {itemQuery.isSuccess && (
          <>
            <IconButton
              icon="pencil"
              label={t('common:edit')}
              onPress={() => editItem(itemQuery.data)}
            />
            <IconButton
              icon="trash"
              label={t('common:delete')}
              onPress={() => runAction(() => confirmAndDelete(itemQuery.data))}
            />
          </>
        )}
      </ScreenHeader>
      <QueryContent query={itemQuery} skeletonVariant="detail">
        {item => <ItemDetails item={item} />}
      </QueryContent>
    </Screen>
  );
}
