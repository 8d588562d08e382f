import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../services/shape';

const DISMISS_DISTANCE = 120;
const USUAL_ZOOM = 2.5;
const SMALLEST_ZOOM = 1.05;

interface Size {
  width: number;
  height: number;
}

export interface ZoomOptions {
  box: Size;
  /** The picture's size before any zoom. */
  fitted: Size;
  zoomed: boolean;
  onZoomedChange: (zoomed: boolean) => void;
  onTap: () => void;
  onDoubleTap: () => void;
  onDismiss: () => void;
}

/** Pinch to zoom and drag to look around. While not zoomed, a drag up or down dismisses. */
export function useZoom(options: ZoomOptions): { gesture: ComposedGesture; style: AnimatedStyle<ViewStyle> } {
  const { box, fitted, zoomed, onZoomedChange, onTap, onDoubleTap, onDismiss } = options;
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  // A panorama zooms until it fills the height, and a strip until it fills the width.
  const stepZoom = Math.max(USUAL_ZOOM, box.width / fitted.width, box.height / fitted.height / 2);

  useEffect(() => {
    if (zoomed && scale.get() < SMALLEST_ZOOM) scale.set(withTiming(stepZoom));
    if (zoomed) return;
    scale.set(withTiming(1));
    x.set(withTiming(0));
    y.set(withTiming(0));
  }, [zoomed, stepZoom, scale, x, y]);

  const slack = (side: keyof Size): number => {
    'worklet';
    return Math.max(0, (fitted[side] * scale.get() - box[side]) / 2);
  };
  const moveTo = (toX: number, toY: number): void => {
    'worklet';
    x.set(clamp(toX, -slack('width'), slack('width')));
    y.set(clamp(toY, -slack('height'), slack('height')));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const before = scale.get();
      scale.set(clamp(before * scaleChange, 1, stepZoom * 3));
      // The point between the fingers stays where it is.
      const growth = scale.get() / before;
      const fromX = focalX - box.width / 2;
      const fromY = focalY - box.height / 2;
      moveTo(fromX + (x.get() - fromX) * growth, fromY + (y.get() - fromY) * growth);
    })
    .onEnd(() => {
      if (scale.get() < SMALLEST_ZOOM) scale.set(withTiming(1));
      scheduleOnRN(onZoomedChange, scale.get() >= SMALLEST_ZOOM);
    });

  const look = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveTo(x.get() + changeX, y.get() + changeY))
    .onEnd(({ velocityX, velocityY }) => {
      if (slack('width') > 0)
        x.set(withDecay({ velocity: velocityX, clamp: [-slack('width'), slack('width')] }));
      if (slack('height') > 0)
        y.set(withDecay({ velocity: velocityY, clamp: [-slack('height'), slack('height')] }));
    });

  const dismiss = Gesture.Pan()
    .enabled(!zoomed)
    .maxPointers(1)
    .activeOffsetY([-20, 20])
    .failOffsetX([-15, 15])
    .onChange(({ translationY }) => y.set(translationY))
    .onEnd(({ translationY }, completed) => {
      if (completed && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else y.set(withTiming(0));
    });

  const taps = Gesture.Exclusive(
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(280)
      .maxDistance(30)
      .runOnJS(true)
      .onStart(() => onDoubleTap()),
    Gesture.Tap()
      .maxDistance(10)
      .runOnJS(true)
      .onStart(() => onTap()),
  );

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, look), dismiss, taps), style };
}
