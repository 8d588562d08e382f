import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import type { PopProps } from './Pop.types';

/** Springs its children up from half their size. */
export function Pop({ ref, children }: PopProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  useImperativeHandle(ref, () => ({
    play() {
      scale.setValue(0.5);
      Animated.spring(scale, { toValue: 1, friction: 4, tension: 160, useNativeDriver: true }).start();
    },
  }));
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
