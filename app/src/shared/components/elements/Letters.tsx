import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { LettersProps } from './types';

/** The platform's own text, with no look. `Text` and `Icon` are built on it. */
export function Letters({ direction, style, ...rest }: LettersProps): ReactElement {
  return <Text {...rest} style={[direction && styles[direction], style]} />;
}

const styles = StyleSheet.create({ ltr: { writingDirection: 'ltr' }, rtl: { writingDirection: 'rtl' } });
