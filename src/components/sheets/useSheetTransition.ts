import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type SheetTransitionOptions = { isOpen: boolean; onClose: () => void; onExited?: () => void };

type SheetTransition = {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
};

// Reanimated skips timing animations when the system requests reduced motion.
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in and out, and calls onClose when the user drags it down far or fast enough. */
export function useSheetTransition({ isOpen, onClose, onExited }: SheetTransitionOptions): SheetTransition {
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const notifyExited = useEffectEvent(() => onExited?.());

  useEffect(() => {
    const handleExited = (): void => notifyExited();
    openProgress.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) {
          scheduleOnRN(handleExited);
        }
      }),
    );
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate((event) => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      const isDismissal = event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissal) {
        scheduleOnRN(onClose);
      }
      // Also resets after a dismissal, because the owner may keep the sheet open to ask for confirmation.
      dragOffset.set(withDelay(isDismissal ? TIMING.duration : 0, withTiming(0, TIMING)));
    });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return { backdropStyle, panelStyle, dragGesture };
}
