import { useRef, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, Tappable } from '@/shared/components';
import { useReducedMotion } from '@/shared/device';
import { plural } from '@/shared/services';
import type { ColorName } from '@/styles';
import type { Like } from '../services/useMarks';
import { Pop } from './Pop';
import type { PopHandle } from './Pop.types';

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
  const pop = useRef<PopHandle>(null);

  // The press starts the animation, not the state, so a recycled tile stays still.
  function toggle(): void {
    like.set(!like.liked);
    if (!like.liked && !isStill) pop.current?.play();
  }

  return (
    <Tappable
      label={`${like.liked ? 'Unlike' : 'Like'}, ${plural(like.count, 'like')}`}
      onPress={toggle}
      style={style}
    >
      <Pop ref={pop}>
        <Icon
          name={like.liked ? 'heart' : 'heart-outline'}
          size={size}
          color={like.liked ? 'heart' : color}
        />
      </Pop>
      {children}
    </Tappable>
  );
}
