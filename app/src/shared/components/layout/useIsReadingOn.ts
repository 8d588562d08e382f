import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Less than this is a resting thumb, not a change of direction. */
const SCROLL_SLACK = 30;

/** Whether the reader last moved down the list, and the scroll handler that tells. A floating button hides then. */
export function useIsReadingOn(
  listKey = '',
): [boolean, (event: NativeSyntheticEvent<NativeScrollEvent>) => void] {
  // A list with a new key starts from the top without a scroll event.
  const [movedDownIn, setMovedDownIn] = useState<string | null>(null);
  if (movedDownIn !== null && movedDownIn !== listKey) setMovedDownIn(null);
  const turnedAt = useRef(0);
  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const { y } = contentOffset;
    const isAtAnEnd = y <= SCROLL_SLACK || y + layoutMeasurement.height >= contentSize.height - SCROLL_SLACK;
    if (!isAtAnEnd && Math.abs(y - turnedAt.current) < SCROLL_SLACK) return;
    setMovedDownIn(!isAtAnEnd && y > turnedAt.current ? listKey : null);
    turnedAt.current = y;
  }
  return [movedDownIn !== null, onScroll];
}
