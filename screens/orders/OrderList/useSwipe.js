import { useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const ACTION_WIDTH = 92;
const TRIGGER_DISTANCE = 64;
const SHAKE_OFFSETS = [0, -10, 10, -7, 7, 0];

/**
 * A row that runs `onSwipeRight` on a swipe to the right and, if `canOpen`,
 * stays open on a swipe to the left. `phase` is "closed", "moving" or "open".
 */
export function useSwipe({ canOpen, onSwipeRight, onPress }) {
  const offset = useSharedValue(0);
  const [phase, setPhase] = useState("closed");
  const isSwiping = useRef(false);
  const isOpen = useRef(false);

  function closeRow() {
    isOpen.current = false;
    setPhase("closed");
    offset.set(withTiming(0, { duration: 160 }));
  }

  function shakeRow() {
    offset.set(
      withSequence(
        ...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 })),
      ),
    );
  }

  function handleStart() {
    isSwiping.current = true;
    setPhase("moving");
  }

  function handleEnd(finalOffset) {
    // In a browser, the release that ends a swipe goes on to press the row.
    setTimeout(() => {
      isSwiping.current = false;
    });
    if (finalOffset <= -TRIGGER_DISTANCE) {
      isOpen.current = true;
      setPhase("open");
      offset.set(withTiming(-ACTION_WIDTH, { duration: 120 }));
      return;
    }
    // A swipe that closes an open row must not also advance the order.
    const isTriggered = finalOffset >= TRIGGER_DISTANCE && !isOpen.current;
    closeRow();
    if (isTriggered) onSwipeRight();
  }

  const minOffset = canOpen ? -ACTION_WIDTH : 0;
  const gesture = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-14, 14])
    .onStart(() => scheduleOnRN(handleStart))
    .onChange(({ changeX }) => {
      offset.set(
        Math.max(minOffset, Math.min(ACTION_WIDTH, offset.get() + changeX)),
      );
    })
    .onEnd((_, isCompleted) =>
      scheduleOnRN(handleEnd, isCompleted ? offset.get() : 0),
    );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  function handlePress() {
    if (isSwiping.current) return;
    if (isOpen.current) closeRow();
    else onPress();
  }

  return { gesture, animatedStyle, phase, closeRow, shakeRow, handlePress };
}
