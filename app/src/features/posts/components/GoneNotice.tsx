import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';

/** Stands where a post used to be. */
export function GoneNotice({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="eye-off-outline" color="secondary" />
      <Text variant="small" color="secondary" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}));
