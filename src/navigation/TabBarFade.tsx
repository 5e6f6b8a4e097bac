import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useBottomSpacing } from '../hooks/useBottomSpacing';
import { useTheme } from '../hooks/useTheme';

/** Fades scrolling content out behind the tab bar, before it reaches the home indicator. */
export function TabBarFade(): ReactElement {
  const { background } = useTheme().colors;
  const { tabBarClearance } = useBottomSpacing();

  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={tabBarClearance}>
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity="0" />
            <Stop offset="0.4" stopColor={background} stopOpacity="1" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
