import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Icon, ScrollBody } from '@/shared/components';
import { makeStyles, radius, size, space } from '@/styles';
import { DragHandle } from './DragHandle';
import { useEdgeScroll } from './useEdgeScroll';

const GAP = space.sm;

interface Drag {
  from: number;
  to: number;
}

export interface DragListProps<Item> {
  items: Item[];
  /** Rows must be equally high. Each puts `handle` somewhere in itself. */
  renderRow: (item: Item, index: number, handle: ReactNode) => ReactNode;
  onMove: (from: number, to: number) => void;
  /** These scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** How many rows the one at `index` steps aside while another is dragged past. */
function stepOf(index: number, { from, to }: Drag): number {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

/** A page of rows that are reordered by dragging their handles. Screen readers skip the handles, so offer buttons too. */
export function DragList<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
  header,
  footer,
}: DragListProps<Item>): ReactElement {
  const styles = useStyles();
  const [box, setBox] = useState({ y: 0, height: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const [travel] = useState(() => new Animated.Value(0));
  const pitch = (box.height + GAP) / items.length;

  const within = (from: number, distance: number): number =>
    Math.min(Math.max(distance, -from * pitch), (items.length - 1 - from) * pitch);
  const landing = (from: number, distance: number): number =>
    from + Math.round(within(from, distance) / pitch);

  function follow(from: number, distance: number): void {
    const to = landing(from, distance);
    travel.setValue(within(from, distance));
    setDrag((current) => (current?.to === to ? current : { from, to }));
  }

  const scroll = useEdgeScroll(drag !== null, (distance) => drag && follow(drag.from, distance));
  const withScrolling = (from: number, distance: number): number =>
    scroll.hold({ top: box.y + from * pitch, height: pitch - GAP }, distance);

  function drop(from: number, distance: number | null): void {
    const to = distance === null ? from : landing(from, withScrolling(from, distance));
    scroll.release();
    setDrag(null);
    if (to !== from) onMove(from, to);
  }

  return (
    <ScrollBody {...scroll.props}>
      {header}
      <View style={styles.list} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
        {items.map((item, index) => {
          const isLifted = drag?.from === index;
          const translateY = isLifted ? travel : drag ? stepOf(index, drag) * pitch : 0;
          const handle = (
            <DragHandle
              onDrag={(distance) => follow(index, withScrolling(index, distance))}
              onRelease={(distance) => drop(index, distance)}
            >
              <View style={styles.handle}>
                <Icon name="md:drag-indicator" color="secondary" />
              </View>
            </DragHandle>
          );
          return (
            <Animated.View key={item.id} style={[isLifted && styles.lifted, { transform: [{ translateY }] }]}>
              {renderRow(item, index, items.length > 1 && handle)}
            </Animated.View>
          );
        })}
      </View>
      {footer}
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ shadow }) => ({
  list: { gap: GAP },
  lifted: { zIndex: 1, borderRadius: radius.field, boxShadow: shadow },
  handle: { width: size.target, height: size.control, alignItems: 'center', justifyContent: 'center' },
}));
