import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { PopProps } from './Pop.types';

const POP_MS = 500;
const SPRING = [0.5, 1.2, 0.92, 1.03, 1].map((scale) => ({
  transform: `scale(${scale})`,
  easing: 'ease-in-out',
}));

/** The browser runs this off its main thread, where `Animated` would render on every frame. */
export function Pop({ ref, children }: PopProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ play: () => element.current?.animate(SPRING, POP_MS) }));
  return (
    <div ref={element} className="box">
      {children}
    </div>
  );
}
