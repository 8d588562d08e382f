import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Keeps a hard swipe from turning two pages. A phone's own paging does that by itself. */
export function useOnePagePerSwipe(_pager: RefObject<ScrollView | null>): void {}
