import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Sheet } from '../../components/common/Sheet';
import { PersonDetails } from '../../components/people/PersonDetails';
import { PersonForm } from '../../components/people/PersonForm';
import type { PersonOverview } from '../../domain/person';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useDialog } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenCloser } from '../../hooks/useScreenCloser';
import { useToast } from '../../hooks/useToast';
import {
  useDeletePersonMutation,
  useGetPersonOverviewQuery,
} from '../../store/api/peopleApi';
import type { RouteProps } from '../../types/navigation';

export function PersonDetailScreen({
  route,
}: RouteProps<'PersonDetail'>): ReactElement {
  const { personId } = route.params;
  const { t } = useFormatter();
  const closeScreen = useScreenCloser();
  const showDialog = useDialog();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [deletePerson] = useDeletePersonMutation();
  const [isEditing, setIsEditing] = useState(false);
  const personQuery = useGetPersonOverviewQuery(personId);

  async function confirmAndDelete({
    name,
    lentCount,
    borrowedCount,
    returnedCount,
  }: PersonOverview): Promise<void> {
    const activeCount = lentCount + borrowedCount;
    if (activeCount > 0) {
      await showDialog({
        title: t('people:deleteBlockedTitle', { name }),
        message: t('errors:personHasActiveItems', { count: activeCount }),
      });
      return;
    }
    const isConfirmed = await showDialog({
      title: t('common:deleteTitle', { name }),
      message:
        returnedCount === 0
          ? t('people:deleteMessage')
          : t('people:deleteWithHistory', { count: returnedCount }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePerson(personId).unwrap();
      showToast({ text: t('common:deleted', { name }) });
      closeScreen(StackActions.popToTop());
    }
  }

  return (
    <Screen>
      <ScreenHeader>
        {personQuery.isSuccess && (
          <>
            <IconButton
              icon="pencil"
              label={t('common:edit')}
              onPress={() => setIsEditing(true)}
            />
            <IconButton
              icon="trash"
              label={t('common:delete')}
              onPress={() =>
                runAction(() => confirmAndDelete(personQuery.data))
              }
            />
          </>
        )}
      </ScreenHeader>
      <QueryContent query={personQuery} skeletonVariant="detail">
        {person => <PersonDetails person={person} />}
      </QueryContent>
      {isEditing && personQuery.data && (
        <Sheet
          title={t('people:editTitle')}
          onClose={() => setIsEditing(false)}
        >
          <PersonForm
            person={personQuery.data}
            onSaved={() => setIsEditing(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
