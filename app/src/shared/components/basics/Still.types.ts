import type { ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';

export interface StillProps {
  source: string;
  /** A ThumbHash, which stands in until the picture arrives. */
  placeholder?: string | null | undefined;
  /** Left out, screen readers pass over it. */
  alt?: string | null | undefined;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
}

/** The query holds a signature that changes with time, while the picture does not. */
export function identityOf(source: string): string | undefined {
  return source.split('?')[0];
}
