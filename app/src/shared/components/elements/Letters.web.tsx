import type { HTMLAttributes, ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { sheetsBy } from '@/styles';
import { domStyle } from './domStyle.web';
import type { LettersProps } from './types';

const clampedTo = sheetsBy((lines: number) => ({ clamp: { WebkitLineClamp: lines } as TextStyle }));

function asLink(onPress: () => void): HTMLAttributes<HTMLElement> {
  return {
    tabIndex: 0,
    onClick(event) {
      event.stopPropagation();
      onPress();
    },
    onKeyDown: ({ key }) => key === 'Enter' && onPress(),
  };
}

export function Letters(props: LettersProps): ReactElement {
  const { direction, numberOfLines = 0, selectable, onPress, style, ...more } = props;
  const { adjustsFontSizeToFit, allowFontScaling, ellipsizeMode, maxFontSizeMultiplier, ...rest } = more;
  const look = domStyle('letters', [
    numberOfLines === 1 && styles.oneLine,
    numberOfLines > 1 && [styles.someLines, clampedTo(numberOfLines).clamp],
    style,
    selectable && styles.selectable,
    onPress && styles.link,
  ]);
  if (!direction) return <span {...rest} {...look} {...(onPress && asLink(onPress))} />;
  const level = rest.role === 'heading' ? 1 : undefined;
  return <div dir={direction} aria-level={level} {...rest} {...look} {...(onPress && asLink(onPress))} />;
}

const styles = StyleSheet.create({
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
  } as TextStyle,
  someLines: {
    display: '-webkit-box',
    minWidth: 0,
    maxWidth: '100%',
    overflow: 'clip',
    WebkitBoxOrient: 'vertical',
  } as unknown as TextStyle,
  selectable: { userSelect: 'text' },
  link: { cursor: 'pointer' },
});
