import {
  memo,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '../elements/Box';
import { domStyle } from '../elements/domStyle.web';
import type { ListViewProps } from './ListView.types';
import { NO_ROWS, RowWindow } from './RowWindow.web';

interface RowProps<Item> extends Pick<ListViewProps<Item>, 'renderItem'> {
  item: Item;
  index: number;
  style: StyleProp<ViewStyle>;
  watch: RowWindow['watchRow'];
}

const Row = memo(function Row<Item>({ item, index, renderItem, style, watch }: RowProps<Item>) {
  return (
    <div ref={watch} data-row={index} {...domStyle('box', style)}>
      {renderItem(item, index)}
    </div>
  );
}) as <Item>(props: RowProps<Item>) => ReactElement;

/** FlashList's browser version forces a layout after each of several renders for each step of a scroll. */
export function ListView<Item>(props: ListViewProps<Item>): ReactElement {
  const { items, keyOf, renderItem, columns, header, footer, ref, ...more } = props;
  const { contentStyle, cellStyle, onScroll, onEndReached } = more;
  const scroller = useRef<HTMLDivElement>(null);
  const head = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState(NO_ROWS);
  const [rowWindow] = useState(() => new RowWindow(setDrawn));
  const keys = useMemo(() => items.map((item) => keyOf(item)), [items, keyOf]);
  const rowStyle = useMemo(
    () => [styles.row, cellStyle, { width: `${100 / columns}%` } as const],
    [cellStyle, columns],
  );

  useLayoutEffect(() => {
    if (!scroller.current || !head.current || !rows.current) return undefined;
    return rowWindow.attach({ scroller: scroller.current, header: head.current, rows: rows.current });
  }, [rowWindow]);
  useLayoutEffect(() => rowWindow.update({ keys, columns, drawn, onEndReached }));
  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset }) => rowWindow.jumpTo(offset),
    getFirstItemOffset: () => rowWindow.rowsTop,
  }));

  return (
    <div
      ref={scroller}
      tabIndex={-1}
      onKeyDown={({ key, target, currentTarget }) => {
        if (key === 'Tab' && target === currentTarget) rowWindow.focusRowOnScreen();
      }}
      onScroll={({ currentTarget: { scrollTop } }) => {
        rowWindow.scrolledTo(scrollTop);
        onScroll?.(scrollTop);
      }}
      {...domStyle('box', styles.scroller)}
      // A control that takes the focus is scrolled clear of the tab bar.
      style={{ scrollPaddingBottom: contentStyle.paddingBottom as number }}
    >
      <Box style={contentStyle}>
        <div ref={head} className="box">
          {header}
        </div>
        <div ref={rows} className="box">
          {items.slice(drawn.first, drawn.end).map((item, turn) => (
            <Row
              key={keyOf(item)}
              item={item}
              index={drawn.first + turn}
              renderItem={renderItem}
              style={rowStyle}
              watch={rowWindow.watchRow}
            />
          ))}
        </div>
        {footer}
      </Box>
    </div>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flex: 1,
    overflowX: 'hidden',
    overflowY: 'auto',
    overflowAnchor: 'none',
    outlineOffset: -2,
    willChange: 'scroll-position',
  } as ViewStyle,
  // `RowWindow` shows it.
  row: { display: 'none', position: 'absolute', contain: 'layout style' } as ViewStyle,
});
