import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Tappable } from '@/shared/components';
import { useReducedMotion } from '@/shared/device';
import { plural } from '@/shared/services';
import type { ColorName } from '@/styles';
import type { Like } from '../services/useMarks';

interface LikeButtonProps {
  like: Like;
  size: number;
  /** The empty heart's colour. */
  color: ColorName;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function LikeButton({ like, size, color, style, children }: LikeButtonProps): ReactElement {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  // The press starts the animation, not the state, so a recycled tile stays still.
  function toggle(): void {
    like.set(!like.liked);
    if (like.liked || isStill) return;
    scale.setValue(0.5);
    Animated.spring(scale, {
      toValue: 1,
      friction: 4,
      tension: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <Tappable
      label={`${like.liked ? 'Unlike' : 'Like'}, ${plural(like.count, 'like')}`}
      onPress={toggle}
      style={style}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon
          name={like.liked ? 'heart' : 'heart-outline'}
          size={size}
          color={like.liked ? 'heart' : color}
        />
      </Animated.View>
      {children}
    </Tappable>
  );
}
