import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 60;
/** The content is transparent at this offset. */
const EXIT_DISTANCE = 220;
const VELOCITY_PROJECTION_SECONDS = 0.1;

interface SwipePagerProps {
  /** Receives 1 after a swipe to the left, and -1 after a swipe to the right. */
  onChangePage(pageOffset: number): void;
  children: ReactNode;
}

export function SwipePager({ onChangePage, children }: SwipePagerProps): ReactElement {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / EXIT_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < PAGE_CHANGE_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const pageOffset = -Math.sign(distance);
      scheduleOnRN(onChangePage, pageOffset);
      offset.set(
        withSequence(withTiming(pageOffset * EXIT_DISTANCE, { duration: 0 }), withTiming(0)),
      );
    });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
