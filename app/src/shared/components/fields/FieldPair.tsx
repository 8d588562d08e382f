import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/styles';

const NARROWEST = 130;

/** Two fields side by side, or one above the other when the text is large. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={[styles.half, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: 0 },
});
