import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useTheme } from '@/styles';
import { SCREENS_BEFORE_END, type ListViewProps } from './ListView.types';

// The default would hold the old first row in place, and hide a new one above it.
const KEEP_TOP_IN_VIEW = { disabled: true };

/** Draws only the rows that are near the screen. */
export function ListView<Item>(props: ListViewProps<Item>): ReactElement {
  const { items, keyOf, renderItem, getItemType, columns, header, footer, ref, ...more } = props;
  const { contentStyle, cellStyle, pull, onScroll, onEndReached } = more;
  const { colors } = useTheme();
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      data={items}
      keyExtractor={keyOf}
      getItemType={getItemType}
      masonry={columns > 1}
      numColumns={columns}
      renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      onEndReached={onEndReached}
      onEndReachedThreshold={SCREENS_BEFORE_END}
      refreshControl={<RefreshControl {...pull} tintColor={colors.brand} colors={[colors.plum]} />}
      maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
