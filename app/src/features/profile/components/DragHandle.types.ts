import type { ReactNode } from 'react';

/** Distances are downwards from where the drag began. */
export interface DragHandleProps {
  onDrag: (distance: number) => void;
  /** Null if the drag was interrupted. */
  onRelease: (distance: number | null) => void;
  children: ReactNode;
}
