import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Icon } from '@/shared/components';
import { makeStyles, radius, size, space } from '@/styles';
import { DragHandle } from './DragHandle';

const GAP = space.sm;

interface Drag {
  from: number;
  to: number;
}

interface DragListProps<Item> {
  items: Item[];
  /** Rows must be equally high. Each puts `handle` somewhere in itself. */
  renderRow: (item: Item, index: number, handle: ReactNode) => ReactNode;
  onMove: (from: number, to: number) => void;
}

/** How many rows the one at `index` steps aside while another is dragged past. */
function stepOf(index: number, { from, to }: Drag): number {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

/** Rows that are reordered by dragging their handles. Screen readers skip the handles, so offer buttons too. */
export function DragList<Item extends { id: string }>({
  items,
  renderRow,
  onMove,
}: DragListProps<Item>): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [travel] = useState(() => new Animated.Value(0));
  const pitch = (height + GAP) / items.length;

  const within = (from: number, distance: number): number =>
    Math.min(Math.max(distance, -from * pitch), (items.length - 1 - from) * pitch);
  const landing = (from: number, distance: number): number =>
    from + Math.round(within(from, distance) / pitch);

  function follow(from: number, distance: number): void {
    const to = landing(from, distance);
    travel.setValue(within(from, distance));
    setDrag((current) => (current?.to === to ? current : { from, to }));
  }

  function drop(from: number, distance: number | null): void {
    const to = landing(from, distance ?? 0);
    setDrag(null);
    if (to !== from) onMove(from, to);
  }

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {items.map((item, index) => {
        const isLifted = drag?.from === index;
        const translateY = isLifted ? travel : drag ? stepOf(index, drag) * pitch : 0;
        const handle = (
          <DragHandle
            onDrag={(distance) => follow(index, distance)}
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
  );
}

const useStyles = makeStyles(({ shadow }) => ({
  list: { gap: GAP },
  lifted: { zIndex: 1, borderRadius: radius.field, boxShadow: shadow },
  handle: { width: size.target, height: size.control, alignItems: 'center', justifyContent: 'center' },
}));
