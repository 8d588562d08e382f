import { pictureUrl } from '@creative-network/contract';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, type StyleProp } from 'react-native';

export interface PictureProps {
  /** Any media, avatar or cover URL. */
  url: string;
  /** How wide the picture is drawn, in points. It decides which size is fetched; `style` sizes the box. */
  width: number;
  placeholder?: string | null;
  /** Left out, screen readers pass over it. */
  alt?: string | null;
  fit?: 'cover' | 'contain';
  /** The largest size, moving if it was uploaded so, in place of a still. */
  whole?: boolean;
  style?: StyleProp<ImageStyle>;
}

export function Picture({
  url,
  width,
  placeholder,
  alt,
  fit = 'cover',
  whole,
  style,
}: PictureProps): ReactElement {
  return (
    <Image
      source={whole ? url : pictureUrl(url, PixelRatio.getPixelSizeForLayoutSize(width))}
      placeholder={placeholder ? { thumbhash: placeholder } : null}
      contentFit={fit}
      placeholderContentFit={fit}
      // The query holds a signature that changes with time, while the picture does not.
      recyclingKey={url.split('?')[0]}
      transition={120}
      accessible={Boolean(alt)}
      accessibilityLabel={alt ?? ''}
      draggable={false}
      style={style}
    />
  );
}
