import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_HEIGHT, SPACING } from '../constants/layout';

interface BottomSpacing {
  /** From the bottom of the screen to the lowest control. */
  edgeOffset: number;
  /** From the bottom of the screen to just above the tab bar's raised button. */
  tabBarClearance: number;
}

export function useBottomSpacing(): BottomSpacing {
  const edgeOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return {
    edgeOffset,
    tabBarClearance: edgeOffset + MIN_HEIGHT.tabBar + SPACING.lg,
  };
}
