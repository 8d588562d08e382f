import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/styles';

/** True where something below the content, such as an action bar, already clears the home bar. */
export const IsFootCleared = createContext(false);

export function useIsInTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The gap under the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.sm);
}

/** How much of the screen's foot is covered by the tab bar or the home bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarTop = useTabBarOffset() + size.tabBar;
  const isInTab = useIsInTab();
  if (use(IsFootCleared)) return 0;
  return isInTab ? tabBarTop : bottom;
}
