import { Children, createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fonts, typography, useTheme, type ColorName, type FontWeight, type TextVariant } from '@/styles';
import { isolate } from '../../services';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

const IsNested = createContext(false);

/** Inside another Text it inherits what it does not set. Each string in it keeps its own direction. */
export function Text({ variant, color, weight, align, style, children, ...rest }: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNested);
  return (
    <NativeText
      // A title is large already, and at twice its size ordinary words break in two.
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      {...rest}
      style={[
        // Otherwise a browser lets a right-to-left name at the start turn the whole sentence round.
        !isNested && { color: colors.text, writingDirection: 'ltr' },
        variant ? typography[variant] : !isNested && typography.body,
        color && { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
    >
      <IsNested value>
        {Children.map(children, (child) => (typeof child === 'string' ? isolate(child) : child))}
      </IsNested>
    </NativeText>
  );
}
