import { Children, createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { fonts, typography, useInk, type ColorName, type FontWeight, type TextVariant } from '@/styles';
import { directionOf, isolate } from '../../services';
import { Letters } from '../elements/Letters';
import type { LettersProps } from '../elements/types';

export interface TextProps extends Omit<LettersProps, 'direction'> {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** The whole of a person's text, when the children are its parts. It sets the direction. */
  whole?: string;
}

/** Text of up to this many lines is a label, which stays beside what it names whichever way it reads. */
const LABEL_LINES = 2;

const IsNested = createContext(false);

function isolateEach(children: ReactNode): ReactElement {
  return (
    <IsNested value>
      {Children.map(children, (child) => (typeof child === 'string' ? isolate(child) : child))}
    </IsNested>
  );
}

/** Inside another Text it inherits what it does not set. Each string among several keeps its own direction. */
export function Text({
  variant,
  color,
  weight,
  align,
  whole,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const ink = useInk();
  const isNested = use(IsNested);
  const isPlain = typeof children === 'string';
  // A sentence of ours reads from the left, even if a right-to-left name starts it.
  const direction = isNested ? undefined : directionOf(whole ?? (isPlain ? children : ''));
  const isLabel = (rest.numberOfLines ?? Infinity) <= LABEL_LINES;
  return (
    <Letters
      // A title is large already, and at twice its size ordinary words break in two.
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      {...rest}
      direction={direction}
      style={[
        variant ? variants[variant] : !isNested && variants.body,
        color ? ink[color] : !isNested && ink.text,
        weight && weights[weight],
        direction === 'rtl' && alignments[isLabel ? 'left' : 'right'],
        align && alignments[align],
        style,
      ]}
    >
      {isPlain ? (direction === 'rtl' ? children : isolate(children)) : isolateEach(children)}
    </Letters>
  );
}

const variants = StyleSheet.create(typography);
const weights = StyleSheet.create<Record<FontWeight, TextStyle>>({
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
});
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
