import type { ReactElement } from 'react';
import { Overlays } from './Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

export function Sheet(props: SheetProps): ReactElement {
  return <SheetFrame {...props} above={props.visible && <Overlays />} />;
}
