import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import type { Direction } from '../domain/item';
import { clearListFilter } from '../store/listFiltersSlice';
import type { NotificationEvent, NotificationTarget } from '../types/notifier';
import { useDependencies } from './useDependencies';
import { useOverlayCloser } from './useOverlay';
import { useRequiredContext } from './useRequiredContext';
import { useReturnActions } from './useReturnActions';

/**
 * Handles taps on notifications and their "Returned" action. Call it in a parent of the
 * navigator, whose effects then run first and make it ready for the launch tap.
 */
export function useNotificationEvents(): void {
  const { notifier } = useDependencies();
  const navigation = useRequiredContext(NavigationContainerRefContext);
  const dispatch = useDispatch();
  const closeOverlays = useOverlayCloser();
  const { returnItems } = useReturnActions();

  function openItem(itemId: string): void {
    const route = navigation.getCurrentRoute();
    const isAlreadyOpen =
      route?.name === 'ItemDetail' && isEqual(route.params, { itemId });
    if (!isAlreadyOpen) {
      navigation.dispatch(StackActions.push('ItemDetail', { itemId }));
    }
  }

  function openList(direction: Direction): void {
    dispatch(clearListFilter(direction));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: direction }));
  }

  function openTarget(target: NotificationTarget): void {
    if (target.type === 'item') {
      openItem(target.itemId);
    } else {
      openList(target.direction);
    }
  }

  const handleEvent = useEffectEvent(async (event: NotificationEvent) => {
    if (event.type === 'returnedActionPressed') {
      await returnItems([event.itemId]);
    } else if (await closeOverlays()) {
      openTarget(event.target);
    }
  });

  useEffect(
    () => notifier.subscribeToEvents(event => handleEvent(event)),
    [notifier],
  );
}
