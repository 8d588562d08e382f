import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '@/styles';

/** The width of a screen's column inside `inset` on both sides, known before the first layout. */
export function useColumnWidth(inset: number): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width, size.column) - left - right - 2 * inset;
}
