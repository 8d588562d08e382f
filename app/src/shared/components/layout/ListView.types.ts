import type { ReactElement, ReactNode, Ref } from 'react';
import type { ViewStyle } from 'react-native';

/** The next page is asked for when this many screens of rows are left. */
export const SCREENS_BEFORE_END = 2;

export interface ListHandle {
  scrollToOffset(place: { offset: number; animated?: boolean }): void;
  /** Where the first row starts, below the header. */
  getFirstItemOffset(): number;
}

export interface ListViewProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** On a phone, a row is reused only for an item of the same type. */
  getItemType?: (item: Item) => string | undefined;
  /** Each row goes to the column that is shortest so far. */
  columns: number;
  header: ReactNode;
  footer: ReactNode;
  contentStyle: ViewStyle;
  cellStyle: ViewStyle;
  pull: { refreshing: boolean; onRefresh: () => void };
  onScroll?: (offset: number) => void;
  onEndReached: () => void;
  ref: Ref<ListHandle>;
}
