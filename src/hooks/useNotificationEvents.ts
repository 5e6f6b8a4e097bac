import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { NotificationEvent } from '../types/notifier';
import { useDependencies } from './useDependencies';
import { useReturnActions } from './useReturnActions';

/** Handles taps on notifications and their "Returned" action. The navigator must be ready. */
export function useNotificationEvents(): void {
  const { notifier } = useDependencies();
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { returnItems } = useReturnActions();

  const handleEvent = useEffectEvent(async (event: NotificationEvent) => {
    if (event.type === 'returnedActionPressed') {
      await returnItems([event.itemId]);
      return;
    }
    const { target } = event;
    dismissSheets();
    navigation.dispatch(
      target.type === 'item'
        ? StackActions.push('ItemDetail', { itemId: target.itemId })
        : StackActions.popTo('Tabs', { screen: target.direction }),
    );
  });

  useEffect(
    () => notifier.subscribeToEvents(event => handleEvent(event)),
    [notifier],
  );
}
