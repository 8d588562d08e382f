import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Overlays } from './Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** It steps aside while its screen is covered or left, and is back afterwards with what was typed in its form. */
export function Sheet(props: SheetProps): ReactElement {
  const visible = useIsFocused() && props.visible;
  return <SheetFrame {...props} visible={visible} above={visible && <Overlays />} />;
}
