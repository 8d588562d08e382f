import type { Media } from '@creative-network/contract';
import { create } from 'zustand';

export interface Viewing {
  media: Media[];
  index?: number;
  /** Likes the work. Without it, a double tap zooms. */
  onDoubleTap?: () => void;
}

export const useViewing = create<{ current: Viewing | null }>(() => ({ current: null }));

export function openViewer(viewing: Viewing): void {
  if (viewing.media.length > 0) useViewing.setState({ current: viewing });
}

export function closeViewer(): void {
  useViewing.setState({ current: null });
}
