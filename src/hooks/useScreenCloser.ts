import {
  CommonActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';

/**
 * Returns a function that leaves the screen after asynchronous work. It does nothing
 * when the user has already left, because `action` would then close another screen.
 */
export function useScreenCloser(): (action?: NavigationAction) => void {
  const navigation = useNavigation();

  return (action = CommonActions.goBack()) => {
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };
}
