import type { ReactElement } from 'react';
import { domStyle } from './domStyle.web';
import type { BoxProps } from './types';

export function Box({ style, ...rest }: BoxProps): ReactElement {
  return <div {...rest} {...domStyle('box', style)} />;
}
