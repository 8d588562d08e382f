import type { ReactElement, SyntheticEvent } from 'react';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { domStyle } from '../elements/domStyle.web';
import { identityOf, type StillProps } from './Still.types';

function averageColor(placeholder: string): string {
  const { r, g, b, a } = thumbHashToAverageRGBA(Uint8Array.from(atob(placeholder), (c) => c.charCodeAt(0)));
  return `color(srgb ${r} ${g} ${b} / ${a})`;
}

function show({ currentTarget }: SyntheticEvent<HTMLImageElement>): void {
  Object.assign(currentTarget.style, { backgroundColor: '', opacity: '' });
}

function hideBrokenIcon({ currentTarget }: SyntheticEvent<HTMLImageElement>): void {
  currentTarget.style.opacity = '0';
}

/** A bare `img`. Expo's renders several times for each picture and forces a layout in each, which stalls a scroll. */
export function Still({ source, placeholder, alt, fit = 'cover', style }: StillProps): ReactElement {
  const look = domStyle('picture', style);
  return (
    <img
      key={identityOf(source)}
      // Given `src`, React sets it twice, and the browser then loads the picture twice.
      ref={(image) => image?.setAttribute('src', source)}
      alt={alt ?? ''}
      decoding="async"
      draggable={false}
      onLoad={show}
      onError={hideBrokenIcon}
      className={look.className}
      style={{
        ...look.style,
        objectFit: fit,
        backgroundColor: placeholder && fit === 'cover' ? averageColor(placeholder) : undefined,
      }}
    />
  );
}
