import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** How near an edge a dragged row has to come, and how much further brings it to full speed. */
const EDGE = 50;
const FULL_SPEED_PER_MS = 0.9;

interface Lift {
  /** Where the row lay in the content when it was picked up. */
  top: number;
  height: number;
  offset: number;
  distance: number;
}

interface EdgeScroll {
  /** For the scroll view that the rows are in. */
  props: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange' | 'scrollEventThrottle'> & {
    ref: (view: ScrollView | null) => void;
  };
  /** Takes how far the finger has moved, and returns how far the row has, scrolling included. */
  hold: (row: { top: number; height: number }, distance: number) => number;
  release: () => void;
}

function shareOfFullSpeed({ top, height, offset, distance }: Lift, windowHeight: number): number {
  const fromTop = top - offset + distance;
  // Only in the direction of the drag, so that picking up a row at the edge moves nothing.
  const depth = distance < 0 ? EDGE - fromTop : fromTop + height - (windowHeight - EDGE);
  return Math.sign(distance) * Math.min(Math.max(depth / EDGE, 0), 1);
}

/** Scrolls while a dragged row is held at the top or the foot, and reports how far that has carried it. */
export function useEdgeScroll(isDragging: boolean, onCarried: (travel: number) => void): EdgeScroll {
  const view = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, windowHeight: 0, contentHeight: 0, isDriven: false });
  const lift = useRef<Lift>(null);
  const travelOf = ({ distance, offset }: Lift): number => distance + place.current.offset - offset;

  const advance = useEffectEvent((elapsed: number) => {
    if (!lift.current) return;
    const { offset, windowHeight, contentHeight } = place.current;
    const step = shareOfFullSpeed(lift.current, windowHeight) * FULL_SPEED_PER_MS * elapsed;
    place.current.isDriven = step !== 0;
    if (step === 0) return;
    place.current.offset = Math.max(0, Math.min(offset + step, contentHeight - windowHeight));
    view.current?.scrollTo({ y: place.current.offset, animated: false });
    onCarried(travelOf(lift.current));
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    let before: number | undefined;
    let frame = requestAnimationFrame(function onFrame(now) {
      advance(now - (before ?? now));
      before = now;
      frame = requestAnimationFrame(onFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [isDragging]);

  return {
    props: {
      ref: (mounted) => void (view.current = mounted),
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => void (place.current.windowHeight = nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => void (place.current.contentHeight = height),
      onScroll: ({ nativeEvent }) => {
        // Scroll events trail behind our own scrolling.
        if (!place.current.isDriven) place.current.offset = nativeEvent.contentOffset.y;
      },
    },
    hold(row, distance) {
      lift.current = { ...row, offset: lift.current?.offset ?? place.current.offset, distance };
      return travelOf(lift.current);
    },
    release() {
      lift.current = null;
      place.current.isDriven = false;
    },
  };
}
