import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS } from '../../constants/motion';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Returns a downward pan `gesture` that calls `onDismiss`, and the `dragStyle` that follows it. */
export function useSwipeToDismiss(onDismiss) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed =
        isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (isDismissed) scheduleOnRN(onDismiss);
      // The offset always resets because a discard question can veto the dismissal. The delay
      // lets a sheet that does close leave the screen first.
      const delay = isDismissed ? DURATIONS.medium : 0;
      offset.set(withDelay(delay, withTiming(0, { duration: DURATIONS.short })));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}
