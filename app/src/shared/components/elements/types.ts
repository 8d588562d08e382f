import type { ReactNode } from 'react';
import type { TextProps, ViewProps } from 'react-native';

type Described = Pick<
  ViewProps,
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-hidden'
  | 'aria-label'
  | 'aria-live'
  | 'aria-selected'
  | 'aria-valuetext'
  | 'role'
>;

export interface BoxProps extends Described, Pick<ViewProps, 'style'> {
  children?: ReactNode;
}

export interface TappableProps extends Omit<BoxProps, 'aria-label'>, Pick<ViewProps, 'accessibilityHint'> {
  onPress?: () => void;
  /** Opens a menu on a long press, or by a screen reader's action. */
  onMenu?: () => void;
  /** What a screen reader says. Left out, it reads the text inside. */
  label?: string;
  disabled?: boolean;
}

type TextOptions = Pick<
  TextProps,
  | 'adjustsFontSizeToFit'
  | 'allowFontScaling'
  | 'ellipsizeMode'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'selectable'
  | 'style'
>;

export interface LettersProps extends Described, TextOptions {
  'aria-level'?: number;
  /** Left out, it is a run inside other text. */
  direction?: 'ltr' | 'rtl';
  onPress?: () => void;
  children?: ReactNode;
}

export interface GradientProps extends BoxProps {
  from: string;
  to: string;
  /** Left out, it runs from top to bottom. */
  diagonal?: boolean;
}
