import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { SwipeUnderlay, type SwipeAction } from './SwipeUnderlay';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 80;
const MAX_DISTANCE = 112;

interface Props {
  testId: string;
  /** Revealed at the start edge, by a swipe in the reading direction. */
  startAction: SwipeAction;
  endAction?: SwipeAction;
  children: ReactNode;
}

/** Runs an action when the row is released far enough to one side. */
export function SwipeRow({
  testId,
  startAction,
  endAction,
  children,
}: Props): ReactElement {
  const directionSign = useTheme().direction === 'rtl' ? -1 : 1;
  const minDistance = endAction === undefined ? 0 : -MAX_DISTANCE;
  const distance = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * directionSign }],
  }));

  function handleRelease(releaseDistance: number): void {
    if (releaseDistance >= TRIGGER_DISTANCE) {
      startAction.onTrigger();
    } else if (releaseDistance <= -TRIGGER_DISTANCE) {
      endAction?.onTrigger();
    }
  }

  const panGesture = Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) =>
      distance.set(
        clamp(translationX * directionSign, minDistance, MAX_DISTANCE),
      ),
    )
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased) {
        scheduleOnRN(handleRelease, translationX * directionSign);
      }
      distance.set(
        withTiming(0, { duration: TRANSITION_DURATION_MS }, () =>
          scheduleOnRN(setIsSwiping, false),
        ),
      );
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <SwipeUnderlay
            startAction={startAction}
            endAction={endAction}
            labelWidth={MAX_DISTANCE}
          />
        )}
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
