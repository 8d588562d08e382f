import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/styles';
import { Text } from '../basics/Text';
import { Box } from '../elements/Box';

interface SectionProps {
  title: string;
  hint?: string;
  /** A small button at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, hint, action, children, style }: SectionProps): ReactElement {
  return (
    <Box style={[styles.section, style]}>
      <Box style={styles.head}>
        <Box style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {hint ? (
            <Text variant="small" color="secondary">
              {hint}
            </Text>
          ) : null}
        </Box>
        {action}
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
