import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { identityOf, type StillProps } from './Still.types';

/** A picture from the server, safe in a list that reuses its rows. */
export function Still({ source, placeholder, alt, fit = 'cover', style }: StillProps): ReactElement {
  return (
    <Image
      source={source}
      placeholder={placeholder ? { thumbhash: placeholder } : null}
      contentFit={fit}
      placeholderContentFit={fit}
      recyclingKey={identityOf(source)}
      transition={120}
      accessible={Boolean(alt)}
      accessibilityLabel={alt ?? ''}
      style={style}
    />
  );
}
