import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { glyphOf, sheetsBy, useInk, type ColorName, type IconName } from '@/styles';
import { Letters } from '../elements/Letters';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

const setIn = sheetsBy((fontFamily: string) => ({ face: { fontFamily, includeFontPadding: false } }));
const sized = sheetsBy((side: number) => ({
  square: {
    flexShrink: 0,
    width: side,
    height: side,
    fontSize: side,
    lineHeight: side,
    textAlign: 'center',
    userSelect: 'none',
  },
}));

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  const ink = useInk();
  const { fontFamily, character } = glyphOf(name);
  return (
    <Letters
      aria-hidden
      allowFontScaling={false}
      style={[setIn(fontFamily).face, sized(size).square, ink[color], style]}
    >
      {character}
    </Letters>
  );
}
