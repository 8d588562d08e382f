import { useScrollToTop } from '@react-navigation/native';
import {
  startTransition,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { space, useTheme } from '@/styles';
import { isOnline, withRetry, type PagedQuery } from '../../services';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';
import { ErrorState, OfflineState } from '../states/EmptyState';
import { Later } from '../states/Later';
import { Skeleton } from '../states/Skeleton';
import { useBottomClearance, useIsInTab } from './clearance';
import { ListView } from './ListView';
import type { ListHandle, ListViewProps } from './ListView.types';
import { RefreshSlot } from './refreshSlot';

type ListQuery<Item> = Omit<PagedQuery<Item>, 'firstPage'>;

export interface PagedListProps<Item> extends Pick<ListViewProps<Item>, 'getItemType' | 'onScroll'> {
  /** From `usePagedQuery`. To show other items than it loaded, pass `{ ...query, items }`. */
  query: ListQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Left out, it is the item's `id`. */
  keyOf?: (item: Item) => string;
  /** An `EmptyState` with a next step. */
  empty: ReactElement;
  /** Scrolls with the list, from edge to edge, and shows in every state. */
  header?: ReactNode;
  /** Follows the last item, from edge to edge, once there is no more to load. */
  footer?: ReactNode;
  skeleton?: ReactElement;
  /** Each item goes to the column that is shortest so far. */
  columns?: number;
  /** Space at the sides, and between items. Both are 10 unless set. */
  inset?: number;
  gap?: number;
  /** Names the search or filter in force. When it changes, the list starts from the top. */
  search?: string;
  /** What else a pull should refresh. */
  onRefresh?: () => unknown;
  ref?: Ref<ListHandle>;
}

function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

function usePullToRefresh(reload: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    withRetry(async () => {
      if (!isOnline()) throw new Error("You're offline");
      setRefreshing(true);
      await reload().finally(() => setRefreshing(false));
    });
  }
  return { refreshing, onRefresh };
}

/** A list says only once that it is near its end, and a failed query ignores that. */
function useMoreAfterFailure({ error, loadMore }: ListQuery<unknown>): void {
  const hasFailed = error !== null;
  const hadFailed = useRef(false);
  const askAgain = useEffectEvent(loadMore);
  useEffect(() => {
    if (hadFailed.current && !hasFailed) askAgain();
    hadFailed.current = hasFailed;
  }, [hasFailed]);
}

export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const {
    query,
    renderItem,
    keyOf = idOf,
    empty,
    header,
    footer,
    skeleton,
    columns = 1,
    ref,
    ...more
  } = props;
  const { inset = space.sm, gap = space.sm, onRefresh, getItemType, onScroll, search } = more;
  const clearance = useBottomClearance();
  const list = useRef<ListHandle>(null);
  useImperativeHandle(ref, () => list.current as ListHandle);
  const isInTab = useIsInTab();
  useEffect(() => {
    if (search !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);
  useMoreAfterFailure(query);

  const pull = usePullToRefresh(() => Promise.all([query.refresh(), onRefresh?.()]));
  const fillSlot = use(RefreshSlot);
  const refreshFromTop = useEffectEvent(() => {
    list.current?.scrollToOffset({ offset: 0 });
    pull.onRefresh();
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    startTransition(() => fillSlot({ refresh: () => refreshFromTop() }));
    return () => fillSlot(null);
  }, [fillSlot]);

  // Each cell carries half the gap on both sides, so the list's own padding makes up the rest of the inset.
  const cellInset = columns > 1 ? gap / 2 : 0;
  const edgeToEdge = { marginHorizontal: cellInset - inset };

  return (
    <ListView
      ref={list}
      items={query.items}
      keyOf={keyOf}
      renderItem={renderItem}
      getItemType={getItemType}
      columns={columns}
      header={
        <Box style={edgeToEdge}>
          {pull.refreshing && Platform.OS === 'web' && <Spinner label="Refreshing" />}
          {isInTab && <ScrollToTopOnTabPress list={list} />}
          {header}
        </Box>
      }
      footer={
        query.items.length === 0 ? (
          <Box key="placeholder" style={edgeToEdge}>
            <Placeholder {...{ query, empty, skeleton }} />
          </Box>
        ) : (
          <Box key="foot" style={edgeToEdge}>
            <ListFoot query={query} />
            {!query.hasMore && footer}
          </Box>
        )
      }
      cellStyle={{ paddingHorizontal: cellInset, paddingBottom: gap }}
      contentStyle={{ paddingHorizontal: inset - cellInset, paddingBottom: clearance + space.sm }}
      pull={pull}
      onScroll={onScroll}
      onEndReached={query.loadMore}
    />
  );
}

function Placeholder({
  query,
  empty,
  skeleton,
}: Pick<PagedListProps<unknown>, 'query' | 'empty' | 'skeleton'>): ReactElement {
  if (query.error) return <ErrorState error={query.error} onRetry={query.retry} />;
  if (!query.isPending) return empty;
  return query.isPaused ? <OfflineState /> : <Later>{skeleton ?? <Skeleton />}</Later>;
}

/** Apart from the list, because the hook throws outside a screen, as in a sheet that a `Background` holds. */
function ScrollToTopOnTabPress({ list }: { list: RefObject<ListHandle | null> }): null {
  useScrollToTop(list);
  return null;
}

function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={useTheme().colors.brand} style={styles.foot} />;
}

function ListFoot({ query }: { query: ListQuery<unknown> }): ReactElement | null {
  if (query.isLoadingMore) return <Spinner label="Loading more" />;
  if (!query.error) return null;
  return (
    <Box style={styles.foot}>
      <Text variant="small" color="secondary" align="center">
        {query.error.message}
      </Text>
      <Button label="Retry" variant="text" onPress={query.retry} />
    </Box>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: 'center', padding: space.md } });
