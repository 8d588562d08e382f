import { useEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * A finger that crosses the screen lets go just past the next page, and a browser then flings to the one after it.
 * So for the length of a swipe, only the neighbours of the page where it began are places to stop.
 */
export function useOnePagePerSwipe(pager: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const scroller = pager.current?.getScrollableNode() as HTMLElement;
    function stopWithin(reach: number): void {
      const current = Math.round(scroller.scrollLeft / scroller.clientWidth);
      scroller.querySelectorAll<HTMLElement>(':scope > * > *').forEach((page, index) => {
        page.style.scrollSnapAlign = Math.abs(index - current) > reach ? 'none' : '';
      });
    }
    const listening = new AbortController();
    const options = { passive: true, signal: listening.signal };
    scroller.addEventListener('touchstart', () => stopWithin(1), options);
    scroller.addEventListener('scrollend', () => stopWithin(Infinity), options);
    return () => listening.abort();
  }, [pager]);
}
