import type { ReactElement } from 'react';
import { domStyle } from './domStyle.web';
import type { GradientProps } from './types';

/** Plain CSS. Expo's measures itself, and then renders again. */
export function Gradient({ from, to, diagonal, style, ...rest }: GradientProps): ReactElement {
  const look = domStyle('box', style);
  const backgroundImage = `linear-gradient(${diagonal ? '110deg' : 'to bottom'}, ${from}, ${to})`;
  return <div {...rest} className={look.className} style={{ ...look.style, backgroundImage }} />;
}
