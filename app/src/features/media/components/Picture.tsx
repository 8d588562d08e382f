import { pictureUrl } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { Still, type StillProps } from '@/shared/components';

interface PictureProps extends Omit<StillProps, 'source'> {
  /** Any media, avatar or cover URL. */
  url: string;
  /** How wide the picture is drawn, in points. It decides which size is fetched; `style` sizes the box. */
  width: number;
  /** The largest size, moving if it was uploaded so, in place of a still. */
  whole?: boolean;
}

export function Picture({ url, width, whole, ...still }: PictureProps): ReactElement {
  return (
    <Still source={whole ? url : pictureUrl(url, PixelRatio.getPixelSizeForLayoutSize(width))} {...still} />
  );
}
