import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { StoredPhoto } from '../items/StoredPhoto';

const MAX_SCALE = 5;

interface Props {
  photoPath: string;
  label: string;
}

/** Fills its parent with a photo that zooms while it is pinched. */
export function PhotoViewer({ photoPath, label }: Props): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  const pinchGesture = Gesture.Pinch()
    .onUpdate(event => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() => scale.set(withTiming(1)));
  const panGesture = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate(event => {
      translateX.set(event.translationX);
      translateY.set(event.translationY);
    })
    .onEnd(() => {
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
      <View
        style={[styles.backdrop, { backgroundColor: colors.photoBackdrop }]}
      >
        <StatusBar barStyle="light-content" />
        <Animated.View style={[styles.photo, zoomStyle]}>
          <StoredPhoto
            photoPath={photoPath}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  photo: { flex: 1 },
});
