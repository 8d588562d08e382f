import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from '@/shared/device';
import { useOnePagePerSwipe } from '../device/useOnePagePerSwipe';
import { clamp } from '../services/shape';

export interface PagerHandle {
  turnBy(pages: number): void;
}

interface PagerProps {
  count: number;
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  height: number;
  locked?: boolean;
  renderPage: (index: number) => ReactNode;
  ref?: Ref<PagerHandle>;
}

/** Pages side by side. Only the one in view and its neighbours are drawn. */
export function Pager({
  count,
  index,
  onIndexChange,
  width,
  height,
  locked,
  renderPage,
  ref,
}: PagerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const within = (page: number): number => clamp(Math.round(page), 0, count - 1);
  const keepPlace = (): void => scroller.current?.scrollTo({ x: index * width, animated: false });

  useOnePagePerSwipe(scroller);
  useImperativeHandle(ref, () => ({
    turnBy: (pages) => scroller.current?.scrollTo({ x: within(index + pages) * width, animated }),
  }));
  // The first page is in place at any width, and in a browser even a scroll to nowhere forces a layout.
  const followWidth = useEffectEvent(() => index > 0 && keepPlace());
  useEffect(() => void followWidth(), [width]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      horizontal
      pagingEnabled
      scrollEnabled={count > 1 && !locked}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      // A phone cannot scroll until its content is laid out.
      onContentSizeChange={keepPlace}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        // A screen that is covered, or turning, reports offsets that mean nothing.
        if (Math.abs(layoutMeasurement.width - width) < 1) onIndexChange(within(contentOffset.x / width));
      }}
      style={{ width, height, flexGrow: 0 }}
    >
      {Array.from({ length: count }, (_none, page) => (
        <View key={page} style={{ width, height }}>
          {Math.abs(page - index) <= 1 && renderPage(page)}
        </View>
      ))}
    </ScrollView>
  );
}
