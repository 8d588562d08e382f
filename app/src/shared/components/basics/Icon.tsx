import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { glyphOf, useTheme, type ColorName, type IconName } from '@/styles';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, character } = glyphOf(name);
  const look = {
    fontFamily,
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
    color: colors[color],
  };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look, style]}>
      {character}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, textAlign: 'center', includeFontPadding: false, userSelect: 'none' },
});
