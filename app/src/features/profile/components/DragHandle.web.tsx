import { useRef, type ReactElement } from 'react';
import type { DragHandleProps } from './DragHandle.types';

export function DragHandle({ onDrag, onRelease, children }: DragHandleProps): ReactElement {
  const start = useRef<number | null>(null);

  function release(end: number | null): void {
    if (start.current === null) return;
    onRelease(end === null ? null : end - start.current);
    start.current = null;
  }

  return (
    <div
      aria-hidden
      data-testid="drag-handle"
      style={{ cursor: 'grab', touchAction: 'none', userSelect: 'none' }}
      onPointerDown={({ currentTarget, pointerId, clientY }) => {
        currentTarget.setPointerCapture(pointerId);
        start.current = clientY;
      }}
      onPointerMove={({ clientY }) => start.current !== null && onDrag(clientY - start.current)}
      onPointerUp={({ clientY }) => release(clientY)}
      onPointerCancel={() => release(null)}
    >
      {children}
    </div>
  );
}
