import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardDialog } from './useDiscardDialog';

/** Asks before the screen closes with unsaved changes. Returns a function that disables the guard. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
