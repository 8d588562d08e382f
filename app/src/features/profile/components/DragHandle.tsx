import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { DragHandleProps } from './DragHandle.types';

export function DragHandle({ onDrag, onRelease, children }: DragHandleProps): ReactElement {
  // It starts within a point, before the scroll view around it can.
  const pan = Gesture.Pan()
    .withTestId('drag-handle')
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }, isDropped) => onRelease(isDropped ? translationY : null));
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
